import type { BilingualText } from '../../../../src/common/localized-text.js';
import type { Level } from '../../../../src/questions/question-content.js';

interface WordRelation {
  description: BilingualText;
  /** One-to-one: no first word also relates to the second word of another pair. */
  pairs: BilingualText[][];
}

/** Parses "English/हिंदी". */
export function parseWord(entry: string): BilingualText {
  const [en, hi] = entry.split('/');
  return { en, hi };
}

function createRelation(description: string, pairs: string[]): WordRelation {
  return {
    description: parseWord(description),
    pairs: pairs.map((pair) => pair.split(' : ').map(parseWord)),
  };
}

export const WORD_RELATIONS: Record<Level, WordRelation[]> = {
  easy: [
    createRelation('a worker and the tool used/कामगार और उसका औज़ार', [
      'Carpenter/बढ़ई : Saw/आरी',
      'Farmer/किसान : Plough/हल',
      'Tailor/दर्जी : Needle/सुई',
      'Barber/नाई : Razor/उस्तरा',
      'Blacksmith/लोहार : Anvil/निहाई',
      'Mason/राजमिस्त्री : Trowel/करनी',
    ]),
    createRelation('a worker and the place of work/व्यक्ति और उसका कार्यस्थल', [
      'Teacher/शिक्षक : School/विद्यालय',
      'Doctor/चिकित्सक : Hospital/अस्पताल',
      'Judge/न्यायाधीश : Court/न्यायालय',
      'Farmer/किसान : Field/खेत',
      'Actor/अभिनेता : Stage/रंगमंच',
      'Sailor/नाविक : Ship/जहाज़',
    ]),
    createRelation('a product and its raw material/उत्पाद और उसका कच्चा माल', [
      'Curd/दही : Milk/दूध',
      'Jaggery/गुड़ : Sugarcane/गन्ना',
      'Brick/ईंट : Clay/मिट्टी',
      'Cloth/कपड़ा : Cotton/कपास',
      'Flour/आटा : Wheat/गेहूँ',
      'Tyre/टायर : Rubber/रबर',
    ]),
  ],
  medium: [
    createRelation('a state and its capital/राज्य और उसकी राजधानी', [
      'Bihar/बिहार : Patna/पटना',
      'Rajasthan/राजस्थान : Jaipur/जयपुर',
      'Jharkhand/झारखंड : Ranchi/राँची',
      'Manipur/मणिपुर : Imphal/इंफाल',
      'Sikkim/सिक्किम : Gangtok/गंगटोक',
      'Meghalaya/मेघालय : Shillong/शिलांग',
      'Chhattisgarh/छत्तीसगढ़ : Raipur/रायपुर',
    ]),
    createRelation('a country and its currency/देश और उसकी मुद्रा', [
      'Japan/जापान : Yen/येन',
      'Bangladesh/बांग्लादेश : Taka/टका',
      'Russia/रूस : Rouble/रूबल',
      'Thailand/थाईलैंड : Baht/बाट',
      'Myanmar/म्यांमार : Kyat/क्यात',
      'Malaysia/मलेशिया : Ringgit/रिंगिट',
    ]),
    createRelation('a word and its opposite/शब्द और उसका विलोम', [
      'Victory/विजय : Defeat/पराजय',
      'Ancient/प्राचीन : Modern/आधुनिक',
      'Import/आयात : Export/निर्यात',
      'Praise/प्रशंसा : Criticism/निंदा',
      'Expansion/प्रसार : Contraction/संकुचन',
      'Arrival/आगमन : Departure/प्रस्थान',
    ]),
  ],
  hard: [
    createRelation('a quantity and its SI unit/राशि और उसका SI मात्रक', [
      'Force/बल : Newton/न्यूटन',
      'Energy/ऊर्जा : Joule/जूल',
      'Power/शक्ति : Watt/वाट',
      'Pressure/दाब : Pascal/पास्कल',
      'Resistance/प्रतिरोध : Ohm/ओम',
      'Frequency/आवृत्ति : Hertz/हर्ट्ज़',
    ]),
    createRelation('a disease and the part it affects/रोग और उससे प्रभावित अंग', [
      'Cataract/मोतियाबिंद : Eyes/आँखें',
      'Hepatitis/हेपेटाइटिस : Liver/यकृत',
      'Pneumonia/निमोनिया : Lungs/फेफड़े',
      'Goitre/घेंघा : Thyroid/थायरॉइड',
      'Pyorrhoea/पायरिया : Gums/मसूड़े',
      'Eczema/एक्ज़िमा : Skin/त्वचा',
    ]),
    createRelation('a dance and its home state/नृत्य और उसका मूल राज्य', [
      'Kathakali/कथकली : Kerala/केरल',
      'Bihu/बिहू : Assam/असम',
      'Garba/गरबा : Gujarat/गुजरात',
      'Lavani/लावणी : Maharashtra/महाराष्ट्र',
      'Kuchipudi/कुचिपुड़ी : Andhra Pradesh/आंध्र प्रदेश',
      'Giddha/गिद्धा : Punjab/पंजाब',
    ]),
  ],
  advanced: [
    createRelation('an instrument and what it measures/यंत्र और उससे मापी जाने वाली राशि', [
      'Hygrometer/हाइग्रोमीटर : Humidity/आर्द्रता',
      'Anemometer/एनीमोमीटर : Wind speed/पवन की गति',
      'Odometer/ओडोमीटर : Distance travelled/तय की गई दूरी',
      'Ammeter/ऐमीटर : Electric current/विद्युत धारा',
      'Pyrometer/पायरोमीटर : High temperature/उच्च ताप',
      'Sphygmomanometer/स्फिग्मोमैनोमीटर : Blood pressure/रक्तचाप',
    ]),
    createRelation('a field of study and its subject/अध्ययन की शाखा और उसका विषय', [
      'Ornithology/ऑर्निथोलॉजी : Birds/पक्षी',
      'Entomology/एंटोमोलॉजी : Insects/कीट',
      'Mycology/माइकोलॉजी : Fungi/कवक',
      'Ichthyology/इक्थियोलॉजी : Fish/मछलियाँ',
      'Pedology/पेडोलॉजी : Soil/मृदा',
      'Phycology/फाइकोलॉजी : Algae/शैवाल',
    ]),
    createRelation('an ore and its metal/अयस्क और उससे मिलने वाली धातु', [
      'Bauxite/बॉक्साइट : Aluminium/ऐलुमिनियम',
      'Haematite/हेमेटाइट : Iron/लोहा',
      'Galena/गैलेना : Lead/सीसा',
      'Cinnabar/सिनेबार : Mercury/पारा',
      'Malachite/मैलाकाइट : Copper/ताँबा',
      'Cassiterite/कैसिटेराइट : Tin/टिन',
    ]),
  ],
};
