id: chemistry
subjectId: science
title:
  en: Chemistry
  hi: रसायन विज्ञान
topics:
  - id: matter-and-atoms
    title:
      en: Matter and atoms
      hi: पदार्थ एवं परमाणु
  - id: reactions-acids-salts
    title:
      en: Reactions, acids and salts
      hi: अभिक्रियाएँ, अम्ल एवं लवण
  - id: metals-and-carbon
    title:
      en: Metals and carbon compounds
      hi: धातुएँ एवं कार्बन यौगिक
questions:
  - id: chemistry-001
    topicId: matter-and-atoms
    level: easy
    en:
      stem: The direct change of a solid into vapour is called
      options: [sublimation, evaporation, condensation, fusion]
      solution: Camphor and naphthalene pass into vapour without melting. The reverse change is deposition.
    hi:
      stem: ठोस का सीधे वाष्प में बदलना क्या कहलाता है?
      options: [ऊर्ध्वपातन, वाष्पीकरण, संघनन, संगलन]
      solution: कपूर और नैफ्थलीन पिघले बिना वाष्प बन जाते हैं। इसका उलटा परिवर्तन निक्षेपण है।
  - id: chemistry-002
    topicId: matter-and-atoms
    level: easy
    en:
      stem: Which particle has no electric charge?
      options: [Neutron, Proton, Electron, Positron]
      solution: The neutron, found by James Chadwick, is neutral. Its mass is almost that of a proton.
    hi:
      stem: किस कण पर कोई विद्युत आवेश नहीं होता?
      options: [न्यूट्रॉन, प्रोटॉन, इलेक्ट्रॉन, पॉज़िट्रॉन]
      solution: जेम्स चैडविक द्वारा खोजा गया न्यूट्रॉन उदासीन है। इसका द्रव्यमान लगभग प्रोटॉन जितना है।
  - id: chemistry-003
    topicId: matter-and-atoms
    level: easy
    en:
      stem: K is the symbol of which element?
      options: [Potassium, Krypton, Calcium, Phosphorus]
      solution: The symbol comes from the Latin name kalium. Krypton is Kr and phosphorus is P.
    hi:
      stem: K किस तत्व का प्रतीक है?
      options: [पोटैशियम, क्रिप्टॉन, कैल्सियम, फॉस्फोरस]
      solution: यह प्रतीक लैटिन नाम कैलियम से बना है। क्रिप्टॉन का प्रतीक Kr और फॉस्फोरस का P है।
  - id: chemistry-004
    topicId: matter-and-atoms
    level: easy
    en:
      stem: Which of these is a mixture?
      options: [Air, Pure water, Methane, Carbon dioxide]
      solution: The gases in air are not chemically combined, and their shares can vary. The other three are compounds.
    hi:
      stem: निम्नलिखित में से कौन मिश्रण है?
      options: [वायु, शुद्ध जल, मेथेन, कार्बन डाइऑक्साइड]
      solution: वायु की गैसें रासायनिक रूप से जुड़ी नहीं हैं और उनका अनुपात बदल सकता है। शेष तीनों यौगिक हैं।
  - id: chemistry-005
    topicId: matter-and-atoms
    level: easy
    en:
      stem: Which is the lightest element?
      options: [Hydrogen, Helium, Lithium, Beryllium]
      solution: An ordinary hydrogen atom has just one proton and one electron. Lithium is the lightest metal.
    hi:
      stem: सबसे हल्का तत्व कौन-सा है?
      options: [हाइड्रोजन, हीलियम, लिथियम, बेरिलियम]
      solution: सामान्य हाइड्रोजन परमाणु में केवल एक प्रोटॉन और एक इलेक्ट्रॉन होता है। लिथियम सबसे हल्की धातु है।
  - id: chemistry-006
    topicId: matter-and-atoms
    level: easy
    en:
      stem: Dry ice is the solid form of
      options: [carbon dioxide, carbon monoxide, nitrogen, sulphur dioxide]
      solution: Solid carbon dioxide leaves no liquid as it warms, hence the name. It keeps ice cream and vaccines cold in transit.
    hi:
      stem: शुष्क बर्फ किसका ठोस रूप है?
      options: [कार्बन डाइऑक्साइड, कार्बन मोनोऑक्साइड, नाइट्रोजन, सल्फर डाइऑक्साइड]
      solution: ठोस कार्बन डाइऑक्साइड गर्म होने पर द्रव नहीं छोड़ती, इसी से यह नाम पड़ा। यह परिवहन में आइसक्रीम और टीकों को ठंडा रखती है।
  - id: chemistry-007
    topicId: matter-and-atoms
    level: easy
    en:
      stem: Which of these is a noble gas?
      options: [Neon, Nitrogen, Chlorine, Fluorine]
      solution: Neon has a full outer shell and so does not react. It glows reddish-orange in advertising signs.
    hi:
      stem: निम्नलिखित में से कौन उत्कृष्ट गैस है?
      options: [निऑन, नाइट्रोजन, क्लोरीन, फ्लुओरीन]
      solution: निऑन का बाहरी कोश पूर्ण है, अतः यह अभिक्रिया नहीं करती। विज्ञापन-पट्टों में यह लाल-नारंगी चमकती है।
  - id: chemistry-008
    topicId: reactions-acids-salts
    level: easy
    en:
      stem: Which acid gives vinegar its sour taste?
      options: [Acetic acid, Citric acid, Lactic acid, Tartaric acid]
      solution: Vinegar is dilute acetic (ethanoic) acid. Lemons have citric acid and tamarind has tartaric acid.
    hi:
      stem: सिरके का खट्टा स्वाद किस अम्ल के कारण होता है?
      options: [ऐसीटिक अम्ल, सिट्रिक अम्ल, लैक्टिक अम्ल, टार्टरिक अम्ल]
      solution: सिरका तनु ऐसीटिक (एथेनॉइक) अम्ल है। नींबू में सिट्रिक और इमली में टार्टरिक अम्ल होता है।
  - id: chemistry-009
    topicId: reactions-acids-salts
    level: easy
    en:
      stem: What is the pH of pure water at 25 °C?
      options: [7, 0, 1, 14]
      solution: Pure water is neutral, with pH 7. Acids lie below this value and bases above it.
    hi:
      stem: 25 °C पर शुद्ध जल का pH मान कितना होता है?
      options: [7, 0, 1, 14]
      solution: शुद्ध जल उदासीन है और उसका pH 7 है। अम्लों का मान इससे कम और क्षारकों का अधिक होता है।
  - id: chemistry-010
    topicId: reactions-acids-salts
    level: easy
    en:
      stem: What is the chemical name of common salt?
      options: [Sodium chloride, Sodium carbonate, Potassium chloride, Calcium chloride]
      solution: Common salt is NaCl. Most of India’s supply comes from evaporating sea water and brine.
    hi:
      stem: साधारण नमक का रासायनिक नाम क्या है?
      options: [सोडियम क्लोराइड, सोडियम कार्बोनेट, पोटैशियम क्लोराइड, कैल्सियम क्लोराइड]
      solution: साधारण नमक NaCl है। भारत में यह मुख्यतः समुद्री और खारे जल के वाष्पन से मिलता है।
  - id: chemistry-011
    topicId: reactions-acids-salts
    level: easy
    en:
      stem: Which of these is a chemical change?
      options: [Souring of milk, Melting of wax, Freezing of water, Breaking of glass]
      solution: Souring forms a new substance, lactic acid. The others change only state or shape.
    hi:
      stem: निम्नलिखित में से कौन रासायनिक परिवर्तन है?
      options: [दूध का खट्टा होना, मोम का पिघलना, जल का बर्फ बनना, काँच का टुकड़ों में टूटना]
      solution: दूध खट्टा होने पर नया पदार्थ लैक्टिक अम्ल बनता है। शेष में केवल अवस्था या आकार बदलता है।
  - id: chemistry-012
    topicId: reactions-acids-salts
    level: easy
    en:
      stem: Which liquid turns red litmus blue?
      options: [Soap solution, Lemon juice, Tomato juice, Sugar solution]
      solution: Soap solution is basic, and bases turn red litmus blue. Sugar solution is neutral and the juices are acidic.
    hi:
      stem: कौन-सा द्रव लाल लिटमस को नीला कर देता है?
      options: [साबुन का घोल, नींबू का रस, टमाटर का रस, शक्कर का घोल]
      solution: साबुन का घोल क्षारीय है और क्षारक लाल लिटमस को नीला करते हैं। शक्कर का घोल उदासीन और दोनों रस अम्लीय हैं।
  - id: chemistry-013
    topicId: reactions-acids-salts
    level: easy
    en:
      stem: Which pair is needed for iron to rust?
      options: [Oxygen and water, Nitrogen and water, Oxygen and sunlight, Hydrogen and heat]
      solution: Rust is hydrated iron oxide, so both oxygen and moisture are needed. Paint and oil keep them away from the metal.
    hi:
      stem: लोहे में जंग लगने के लिए कौन-सा युग्म आवश्यक है?
      options: [ऑक्सीजन और जल, नाइट्रोजन और जल, ऑक्सीजन और धूप, हाइड्रोजन और ऊष्मा]
      solution: जंग जलयोजित आयरन ऑक्साइड है, अतः ऑक्सीजन और नमी दोनों चाहिए। पेंट और तेल इन्हें धातु से दूर रखते हैं।
  - id: chemistry-014
    topicId: reactions-acids-salts
    level: easy
    en:
      stem: The reaction of an acid with a base to give salt and water is called
      options: [neutralisation, decomposition, polymerisation, crystallisation]
      solution: Hydrogen ions from the acid join hydroxide ions from the base to form water. Antacids relieve acidity in this way.
    hi:
      stem: अम्ल और क्षारक से लवण तथा जल बनने की अभिक्रिया क्या कहलाती है?
      options: [उदासीनीकरण, ऊष्मीय वियोजन, बहुलकीकरण, क्रिस्टलीकरण]
      solution: अम्ल के हाइड्रोजन आयन क्षारक के हाइड्रॉक्साइड आयनों से मिलकर जल बनाते हैं। ऐंटासिड इसी तरह अम्लता दूर करते हैं।
  - id: chemistry-015
    topicId: metals-and-carbon
    level: easy
    en:
      stem: Which metal is a liquid at 25 °C?
      options: [Mercury, Sodium, Bromine, Magnesium]
      solution: Mercury stays liquid even below the freezing point of water. Bromine is also liquid but is a non-metal.
    hi:
      stem: कौन-सी धातु 25 °C पर द्रव होती है?
      options: [पारा, सोडियम, ब्रोमीन, मैग्नीशियम]
      solution: पारा जल के हिमांक से नीचे भी द्रव रहता है। ब्रोमीन भी द्रव है, पर वह अधातु है।
  - id: chemistry-016
    topicId: metals-and-carbon
    level: easy
    en:
      stem: Brass is an alloy of
      options: [copper and zinc, copper and tin, iron and nickel, aluminium and tin]
      solution: Zinc makes copper harder and gives it a golden colour. Copper with tin is bronze.
    hi:
      stem: पीतल किनकी मिश्रधातु है?
      options: [ताँबा और जस्ता, ताँबा और टिन, लोहा और निकैल, ऐलुमिनियम और टिन]
      solution: जस्ता ताँबे को कठोर और सुनहरा बनाता है। ताँबे और टिन से काँसा बनता है।
  - id: chemistry-017
    topicId: metals-and-carbon
    level: easy
    en:
      stem: The ‘lead’ of a pencil is mainly
      options: [graphite, lead oxide, charcoal, silica]
      solution: Layers of graphite slide off easily and mark the paper. Clay is mixed in to control hardness.
    hi:
      stem: पेंसिल की ‘लेड’ मुख्यतः किसकी बनी होती है?
      options: [ग्रेफाइट, लेड ऑक्साइड, चारकोल, सिलिका]
      solution: ग्रेफाइट की परतें आसानी से फिसलकर कागज पर निशान छोड़ती हैं। कठोरता तय करने के लिए इसमें मिट्टी मिलाते हैं।
  - id: chemistry-018
    topicId: metals-and-carbon
    level: easy
    en:
      stem: What is the main component of CNG?
      options: [Methane, Butane, Propane, Acetylene]
      solution: Compressed natural gas is mostly methane, which burns cleanly. LPG is chiefly butane and propane.
    hi:
      stem: CNG का मुख्य घटक क्या है?
      options: [मेथेन, ब्यूटेन, प्रोपेन, ऐसीटिलीन]
      solution: संपीडित प्राकृतिक गैस में मुख्यतः मेथेन होती है, जो बिना धुएँ के जलती है। LPG मुख्यतः ब्यूटेन और प्रोपेन है।
  - id: chemistry-019
    topicId: metals-and-carbon
    level: easy
    en:
      stem: Which metal is stored under kerosene?
      options: [Sodium, Copper, Zinc, Aluminium]
      solution: Sodium reacts so fast with air and moisture that it can catch fire. Kerosene keeps both away.
    hi:
      stem: किस धातु को मिट्टी के तेल में डुबोकर रखा जाता है?
      options: [सोडियम, ताँबा, जस्ता, ऐलुमिनियम]
      solution: सोडियम वायु और नमी से इतनी तेज अभिक्रिया करता है कि आग पकड़ सकता है। मिट्टी का तेल दोनों को दूर रखता है।
  - id: chemistry-020
    topicId: metals-and-carbon
    level: easy
    en:
      stem: The property that lets a metal be drawn into wire is
      options: [ductility, malleability, sonority, conductivity]
      solution: Gold is the most ductile metal. Malleability is the ability to be beaten into sheets.
    hi:
      stem: धातु को खींचकर तार बनाए जा सकने का गुण क्या कहलाता है?
      options: [तन्यता, आघातवर्ध्यता, ध्वानिकता, चालकता]
      solution: सोना सबसे अधिक तन्य धातु है। पीटकर चादर बनाए जा सकने का गुण आघातवर्ध्यता है।
  - id: chemistry-021
    topicId: matter-and-atoms
    level: medium
    en:
      stem: Isotopes of an element differ in their number of
      options: [neutrons, protons, electrons, valence electrons]
      solution: Isotopes share an atomic number but differ in mass number. Protium, deuterium and tritium are examples.
    hi:
      stem: किसी तत्व के समस्थानिकों में किनकी संख्या भिन्न होती है?
      options: [न्यूट्रॉन, प्रोटॉन, इलेक्ट्रॉन, संयोजी इलेक्ट्रॉन]
      solution: समस्थानिकों की परमाणु संख्या समान और द्रव्यमान संख्या भिन्न होती है। प्रोटियम, ड्यूटीरियम और ट्राइटियम इसके उदाहरण हैं।
  - id: chemistry-022
    topicId: matter-and-atoms
    level: medium
    en:
      stem: Rutherford’s gold-foil experiment led to the discovery of the
      options: [nucleus, electron, neutron, electron shells]
      solution: A few alpha particles bounced back, showing a tiny, heavy, positive centre. J. J. Thomson had found the electron earlier.
    hi:
      stem: रदरफोर्ड के स्वर्ण-पन्नी प्रयोग से किसकी खोज हुई?
      options: [नाभिक, इलेक्ट्रॉन, न्यूट्रॉन, इलेक्ट्रॉन कोश]
      solution: कुछ अल्फा कणों के लौटने से छोटे, भारी और धनावेशित केंद्र का पता चला। इलेक्ट्रॉन जे. जे. टॉमसन पहले ही खोज चुके थे।
  - id: chemistry-023
    topicId: matter-and-atoms
    level: medium
    en:
      stem: The modern periodic table arranges elements by increasing
      options: [atomic number, atomic mass, atomic radius, number of neutrons]
      solution: Moseley showed that properties follow atomic number. Mendeleev’s table had used atomic mass.
    hi:
      stem: आधुनिक आवर्त सारणी में तत्व किसके बढ़ते क्रम में रखे गए हैं?
      options: [परमाणु संख्या, परमाणु द्रव्यमान, परमाणु त्रिज्या, न्यूट्रॉनों की संख्या]
      solution: मोज़ले ने दिखाया कि गुणधर्म परमाणु संख्या पर निर्भर हैं। मेंडेलीफ की सारणी परमाणु द्रव्यमान पर आधारित थी।
  - id: chemistry-024
    topicId: matter-and-atoms
    level: medium
    en:
      stem: Which of these shows the Tyndall effect?
      options: [Diluted milk, Salt solution, Sugar solution, Copper sulphate solution]
      solution: Milk is a colloid whose particles are large enough to scatter a beam of light. True solutions show no such path.
    hi:
      stem: निम्नलिखित में से कौन टिंडल प्रभाव दर्शाता है?
      options: [जल मिला दूध, नमक का विलयन, चीनी का विलयन, कॉपर सल्फेट विलयन]
      solution: दूध कोलॉइड है, जिसके कण प्रकाश पुंज को प्रकीर्णित करते हैं। वास्तविक विलयन में प्रकाश का मार्ग नहीं दिखता।
  - id: chemistry-025
    topicId: matter-and-atoms
    level: medium
    en:
      stem: Crude oil is separated into petrol, kerosene and diesel by
      options: [fractional distillation, destructive distillation, fractional crystallisation, paper chromatography]
      solution: The fractions boil over different ranges and condense at different heights in a column. Destructive distillation turns coal into coke.
    hi:
      stem: कच्चे तेल से पेट्रोल, केरोसिन और डीजल किस विधि से अलग किए जाते हैं?
      options: [प्रभाजी आसवन, भंजक आसवन, प्रभाजी क्रिस्टलन, कागज वर्णलेखन]
      solution: इन अंशों के क्वथनांक भिन्न हैं, अतः ये स्तंभ में अलग ऊँचाइयों पर संघनित होते हैं। भंजक आसवन से कोयले से कोक बनता है।
  - id: chemistry-026
    topicId: matter-and-atoms
    level: medium
    en:
      stem: What is the maximum number of electrons that the M shell can hold?
      options: [18, 8, 32, 10]
      solution: Shell number n holds up to 2n² electrons. For the M shell n = 3, which gives 18.
    hi:
      stem: M कोश में अधिकतम कितने इलेक्ट्रॉन रह सकते हैं?
      options: [18, 8, 32, 10]
      solution: कोश संख्या n में अधिकतम 2n² इलेक्ट्रॉन रहते हैं। M कोश के लिए n = 3 है, जिससे 18 मिलता है।
  - id: chemistry-027
    topicId: matter-and-atoms
    level: medium
    en:
      stem: Which of these elements is a metalloid?
      options: [Germanium, Magnesium, Phosphorus, Chromium]
      solution: Germanium has properties between those of metals and non-metals. Boron, silicon and arsenic are also metalloids.
    hi:
      stem: निम्नलिखित में से कौन-सा तत्व उपधातु है?
      options: [जर्मेनियम, मैग्नीशियम, फॉस्फोरस, क्रोमियम]
      solution: जर्मेनियम के गुण धातु और अधातु के बीच के हैं। बोरॉन, सिलिकॉन और आर्सेनिक भी उपधातु हैं।
  - id: chemistry-028
    topicId: reactions-acids-salts
    level: medium
    en:
      stem: What is the formula of baking soda?
      options: [NaHCO₃, Na₂CO₃, NaOH, Ca(OH)₂]
      solution: Baking soda is sodium hydrogencarbonate. On heating it releases carbon dioxide, which makes cakes rise.
    hi:
      stem: खाने के सोडे का सूत्र क्या है?
      options: [NaHCO₃, Na₂CO₃, NaOH, Ca(OH)₂]
      solution: खाने का सोडा सोडियम हाइड्रोजनकार्बोनेट है। गर्म होने पर यह कार्बन डाइऑक्साइड छोड़ता है, जिससे केक फूलता है।
  - id: chemistry-029
    topicId: reactions-acids-salts
    level: medium
    en:
      stem: Plaster of Paris is made by heating
      options: [gypsum, limestone, dolomite, borax]
      solution: Gentle heating removes three-quarters of gypsum’s water of crystallisation. Adding water sets it back into hard gypsum.
    hi:
      stem: प्लास्टर ऑफ पेरिस किसे गर्म करके बनाया जाता है?
      options: [जिप्सम, चूना पत्थर, डोलोमाइट, सुहागा]
      solution: हल्का गर्म करने पर जिप्सम का तीन-चौथाई क्रिस्टलन जल निकल जाता है। जल मिलाने पर यह फिर कठोर जिप्सम बन जाता है।
  - id: chemistry-030
    topicId: reactions-acids-salts
    level: medium
    en:
      stem: Which acid causes the burning of a common ant bite?
      options: [Formic acid, Oxalic acid, Malic acid, Ascorbic acid]
      solution: Formic (methanoic) acid causes the burning. A mild base such as calamine soothes it.
    hi:
      stem: सामान्य चींटी के काटने पर जलन किस अम्ल से होती है?
      options: [फॉर्मिक अम्ल, ऑक्सैलिक अम्ल, मैलिक अम्ल, ऐस्कॉर्बिक अम्ल]
      solution: जलन फॉर्मिक (मेथेनॉइक) अम्ल से होती है। कैलामाइन जैसा मृदु क्षारक इसमें आराम देता है।
  - id: chemistry-031
    topicId: reactions-acids-salts
    level: medium
    en:
      stem: Packets of chips are filled with nitrogen to prevent
      options: [oxidation of fats, reduction of starch, evaporation of salt, fermentation of sugar]
      solution: Fats turn rancid when oxygen attacks them. Unreactive nitrogen takes the place of the air in the packet.
    hi:
      stem: चिप्स के पैकेट में नाइट्रोजन किसे रोकने के लिए भरी जाती है?
      options: [वसा का ऑक्सीकरण, स्टार्च का अपचयन, नमक का वाष्पीकरण, शर्करा का किण्वन]
      solution: ऑक्सीजन से वसा विकृतगंधी हो जाती है। पैकेट में वायु का स्थान अक्रिय नाइट्रोजन ले लेती है।
  - id: chemistry-032
    topicId: reactions-acids-salts
    level: medium
    en:
      stem: Which gas is released when zinc reacts with dilute sulphuric acid?
      options: [Hydrogen, Oxygen, Sulphur dioxide, Hydrogen sulphide]
      solution: Zinc displaces hydrogen from the acid and forms zinc sulphate. The gas burns with a pop.
    hi:
      stem: जिंक और तनु सल्फ्यूरिक अम्ल की अभिक्रिया से कौन-सी गैस निकलती है?
      options: [हाइड्रोजन, ऑक्सीजन, सल्फर डाइऑक्साइड, हाइड्रोजन सल्फाइड]
      solution: जिंक अम्ल से हाइड्रोजन को विस्थापित कर जिंक सल्फेट बनाता है। यह गैस ‘पॉप’ ध्वनि के साथ जलती है।
  - id: chemistry-033
    topicId: reactions-acids-salts
    level: medium
    en:
      stem: Which gas is known as laughing gas?
      options: [Nitrous oxide, Nitric oxide, Nitrogen dioxide, Sulphur trioxide]
      solution: Nitrous oxide, N₂O, is used as a mild anaesthetic. Nitric oxide is NO.
    hi:
      stem: किस गैस को हास्य गैस कहा जाता है?
      options: [नाइट्रस ऑक्साइड, नाइट्रिक ऑक्साइड, नाइट्रोजन डाइऑक्साइड, सल्फर ट्राइऑक्साइड]
      solution: नाइट्रस ऑक्साइड (N₂O) हल्के निश्चेतक के रूप में प्रयुक्त होती है। नाइट्रिक ऑक्साइड NO है।
  - id: chemistry-034
    topicId: reactions-acids-salts
    level: medium
    en:
      stem: Lime water turns milky with carbon dioxide because it forms
      options: [calcium carbonate, calcium oxide, calcium bicarbonate, calcium chloride]
      solution: Insoluble calcium carbonate clouds the liquid. Excess gas clears it again by forming soluble bicarbonate.
    hi:
      stem: कार्बन डाइऑक्साइड से चूने का पानी किसके बनने के कारण दूधिया होता है?
      options: [कैल्सियम कार्बोनेट, कैल्सियम ऑक्साइड, कैल्सियम बाइकार्बोनेट, कैल्सियम क्लोराइड]
      solution: अविलेय कैल्सियम कार्बोनेट से द्रव दूधिया होता है। अधिक गैस से विलेय बाइकार्बोनेट बनने पर वह फिर साफ हो जाता है।
  - id: chemistry-035
    topicId: metals-and-carbon
    level: medium
    en:
      stem: Bauxite is the chief ore of
      options: [aluminium, manganese, iron, magnesium]
      solution: Bauxite is hydrated aluminium oxide. The metal is obtained from the purified oxide by electrolysis.
    hi:
      stem: बॉक्साइट किसका मुख्य अयस्क है?
      options: [ऐलुमिनियम, मैंगनीज, लोहा, मैग्नीशियम]
      solution: बॉक्साइट जलयोजित ऐलुमिनियम ऑक्साइड है। शुद्ध ऑक्साइड के विद्युत अपघटन से धातु मिलती है।
  - id: chemistry-036
    topicId: metals-and-carbon
    level: medium
    en:
      stem: In galvanisation, iron is coated with
      options: [zinc, tin, chromium, nickel]
      solution: Zinc is more reactive than iron and corrodes in its place. It protects the iron even when scratched.
    hi:
      stem: गैल्वनीकरण में लोहे पर किसकी परत चढ़ाई जाती है?
      options: [जस्ता, टिन, क्रोमियम, निकैल]
      solution: जस्ता लोहे से अधिक क्रियाशील है और उसके बदले स्वयं संक्षारित होता है। खरोंच लगने पर भी यह लोहे को बचाता है।
  - id: chemistry-037
    topicId: metals-and-carbon
    level: medium
    en:
      stem: Natural rubber is vulcanised by heating it with
      options: [sulphur, phosphorus, silica, graphite]
      solution: Sulphur links the polymer chains and makes rubber tougher and more elastic. Charles Goodyear developed the process.
    hi:
      stem: प्राकृतिक रबर का वल्कनीकरण किसके साथ गर्म करके किया जाता है?
      options: [गंधक, फॉस्फोरस, सिलिका, ग्रेफाइट]
      solution: गंधक बहुलक शृंखलाओं को जोड़कर रबर को मजबूत और प्रत्यास्थ बनाता है। यह विधि चार्ल्स गुडइयर ने विकसित की।
  - id: chemistry-038
    topicId: metals-and-carbon
    level: medium
    en:
      stem: What is the general formula of alkanes?
      options: [CₙH₂ₙ₊₂, CₙH₂ₙ, CₙH₂ₙ₋₂, CₙH₂ₙ₊₁]
      solution: Alkanes are saturated, with single bonds throughout. Alkenes have two fewer hydrogen atoms and alkynes four fewer.
    hi:
      stem: ऐल्केनों का सामान्य सूत्र क्या है?
      options: [CₙH₂ₙ₊₂, CₙH₂ₙ, CₙH₂ₙ₋₂, CₙH₂ₙ₊₁]
      solution: ऐल्केन संतृप्त होते हैं और उनमें केवल एकल आबंध होते हैं। ऐल्कीन में दो और ऐल्काइन में चार हाइड्रोजन परमाणु कम होते हैं।
  - id: chemistry-039
    topicId: metals-and-carbon
    level: medium
    en:
      stem: An amalgam always contains
      options: [mercury, silver, copper, antimony]
      solution: An amalgam is an alloy of mercury with another metal. Silver-tin amalgam has long been used in dental fillings.
    hi:
      stem: अमलगम में कौन-सी धातु अवश्य होती है?
      options: [पारा, चाँदी, ताँबा, ऐंटिमनी]
      solution: पारे और किसी अन्य धातु की मिश्रधातु अमलगम है। चाँदी-टिन का अमलगम लंबे समय से दाँत भरने में प्रयुक्त होता रहा है।
  - id: chemistry-040
    topicId: metals-and-carbon
    level: medium
    en:
      stem: Which polymer coats non-stick cookware?
      options: [Teflon, Bakelite, Nylon, Polystyrene]
      solution: Teflon (PTFE) resists heat and hardly anything sticks to it. Bakelite is used for handles and switches.
    hi:
      stem: नॉन-स्टिक बर्तनों पर किस बहुलक की परत होती है?
      options: [टेफ्लॉन, बैकेलाइट, नायलॉन, पॉलिस्टाइरीन]
      solution: टेफ्लॉन (PTFE) ऊष्मा सह लेता है और उस पर भोजन नहीं चिपकता। बैकेलाइट से हत्थे और स्विच बनते हैं।
  - id: chemistry-041
    topicId: matter-and-atoms
    level: hard
    en:
      stem: Argon-40 and calcium-40 are examples of
      options: [isobars, isotopes, isotones, allotropes]
      solution: Isobars have the same mass number but different atomic numbers. Isotones have equal numbers of neutrons.
    hi:
      stem: आर्गन-40 और कैल्सियम-40 किसके उदाहरण हैं?
      options: [समभारिक, समस्थानिक, समन्यूट्रॉनिक, अपररूप]
      solution: समभारिकों की द्रव्यमान संख्या समान और परमाणु संख्या भिन्न होती है। समन्यूट्रॉनिकों में न्यूट्रॉन बराबर होते हैं।
  - id: chemistry-042
    topicId: matter-and-atoms
    level: hard
    en:
      stem: Mendeleev’s eka-aluminium was later discovered and named
      options: [gallium, germanium, scandium, technetium]
      solution: Gallium filled the gap below aluminium. Eka-boron proved to be scandium and eka-silicon germanium.
    hi:
      stem: मेंडेलीफ का एका-ऐलुमिनियम बाद में किस तत्व के रूप में खोजा गया?
      options: [गैलियम, जर्मेनियम, स्कैंडियम, टेक्नीशियम]
      solution: गैलियम ने ऐलुमिनियम के नीचे का रिक्त स्थान भरा। एका-बोरॉन स्कैंडियम और एका-सिलिकॉन जर्मेनियम निकला।
  - id: chemistry-043
    topicId: matter-and-atoms
    level: hard
    en:
      stem: Which element is the most electronegative?
      options: [Fluorine, Chlorine, Oxygen, Phosphorus]
      solution: The small fluorine atom attracts shared electrons most strongly. Chlorine leads in electron affinity, a different property.
    hi:
      stem: सर्वाधिक विद्युतऋणात्मक तत्व कौन-सा है?
      options: [फ्लुओरीन, क्लोरीन, ऑक्सीजन, फॉस्फोरस]
      solution: फ्लुओरीन का छोटा परमाणु साझे इलेक्ट्रॉनों को सबसे अधिक खींचता है। क्लोरीन की इलेक्ट्रॉन बंधुता सर्वाधिक है, जो अलग गुण है।
  - id: chemistry-044
    topicId: matter-and-atoms
    level: hard
    en:
      stem: Water from any source has hydrogen and oxygen in the same ratio by mass. This illustrates the law of
      options: [constant proportions, multiple proportions, conservation of mass, reciprocal proportions]
      solution: Proust’s law says that a compound has a fixed composition by mass. The law of multiple proportions compares different compounds of the same elements.
    hi:
      stem: हर स्रोत के जल में हाइड्रोजन और ऑक्सीजन के द्रव्यमानों का अनुपात समान होता है। यह किस नियम का उदाहरण है?
      options: [स्थिर अनुपात, गुणित अनुपात, द्रव्यमान संरक्षण, व्युत्क्रम अनुपात]
      solution: प्राउस्ट के नियम से यौगिक का द्रव्यमान-संघटन निश्चित होता है। गुणित अनुपात का नियम उन्हीं तत्वों के भिन्न यौगिकों की तुलना करता है।
  - id: chemistry-045
    topicId: matter-and-atoms
    level: hard
    en:
      stem: Fog is a colloid of
      options: [liquid in gas, gas in liquid, solid in gas, liquid in solid]
      solution: Fog is an aerosol of water droplets in air. Smoke is solid in gas, and foam is gas in liquid.
    hi:
      stem: कोहरा किस प्रकार का कोलॉइड है?
      options: [गैस में द्रव, द्रव में गैस, गैस में ठोस, ठोस में द्रव]
      solution: कोहरा वायु में जल की बूँदों का ऐरोसॉल है। धुआँ गैस में ठोस और झाग द्रव में गैस है।
  - id: chemistry-046
    topicId: matter-and-atoms
    level: hard
    en:
      stem: 40 g of sugar is dissolved in 160 g of water. What is the mass percentage of sugar in the solution?
      options: [20%, 25%, 40%, 16%]
      solution: The solution weighs 200 g, so the share is 40/200 = 20%. Dividing by the water alone wrongly gives 25%.
    hi:
      stem: 160 g जल में 40 g चीनी घोली गई। विलयन में चीनी का द्रव्यमान प्रतिशत कितना है?
      options: [20%, 25%, 40%, 16%]
      solution: विलयन का द्रव्यमान 200 g है, अतः 40/200 = 20%। केवल जल से भाग देने पर गलत उत्तर 25% आता है।
  - id: chemistry-047
    topicId: matter-and-atoms
    level: hard
    en:
      stem: Which radioactive isotope is used to date ancient wood and bone?
      options: [Carbon-14, Cobalt-60, Iodine-131, Phosphorus-32]
      solution: Living things stop taking in carbon-14 at death, and it then decays at a known rate. Its half-life is about 5730 years.
    hi:
      stem: प्राचीन लकड़ी और हड्डी की आयु किस रेडियोधर्मी समस्थानिक से ज्ञात की जाती है?
      options: [कार्बन-14, कोबाल्ट-60, आयोडीन-131, फॉस्फोरस-32]
      solution: मृत्यु के बाद जीव कार्बन-14 लेना बंद कर देता है और वह ज्ञात दर से क्षय होता है। इसकी अर्धायु लगभग 5730 वर्ष है।
  - id: chemistry-048
    topicId: reactions-acids-salts
    level: hard
    en:
      stem: Aqua regia contains concentrated HCl and concentrated HNO₃ in the volume ratio
      options: ["3 : 1", "1 : 3", "2 : 1", "1 : 2"]
      solution: It has three parts of hydrochloric acid to one of nitric acid. The mixture dissolves gold, which neither acid does alone.
    hi:
      stem: अम्लराज में सांद्र HCl और सांद्र HNO₃ के आयतनों का अनुपात होता है—
      options: ["3 : 1", "1 : 3", "2 : 1", "1 : 2"]
      solution: इसमें तीन भाग हाइड्रोक्लोरिक और एक भाग नाइट्रिक अम्ल होता है। यह सोने को घोल देता है, जबकि दोनों अम्ल अकेले ऐसा नहीं कर पाते।
  - id: chemistry-049
    topicId: reactions-acids-salts
    level: hard
    en:
      stem: Bleaching powder is made by passing chlorine over
      options: [dry slaked lime, powdered limestone, moist caustic soda, powdered gypsum]
      solution: Chlorine reacts with calcium hydroxide to give CaOCl₂. It bleaches cloth and disinfects drinking water.
    hi:
      stem: विरंजक चूर्ण बनाने के लिए क्लोरीन किस पर प्रवाहित की जाती है?
      options: [शुष्क बुझा चूना, चूना पत्थर का चूर्ण, नम कास्टिक सोडा, जिप्सम का चूर्ण]
      solution: क्लोरीन और कैल्सियम हाइड्रॉक्साइड से CaOCl₂ बनता है। यह कपड़े का विरंजन और पेयजल का रोगाणुनाशन करता है।
  - id: chemistry-050
    topicId: reactions-acids-salts
    level: hard
    en:
      stem: Which oxide reacts with both acids and bases to form salts?
      options: [Zinc oxide, Sodium oxide, Calcium oxide, Sulphur dioxide]
      solution: Zinc oxide is amphoteric, as is aluminium oxide. Sodium and calcium oxides are basic, and sulphur dioxide is acidic.
    hi:
      stem: कौन-सा ऑक्साइड अम्ल और क्षारक दोनों से अभिक्रिया कर लवण बनाता है?
      options: [जिंक ऑक्साइड, सोडियम ऑक्साइड, कैल्सियम ऑक्साइड, सल्फर डाइऑक्साइड]
      solution: ऐलुमिनियम ऑक्साइड की तरह जिंक ऑक्साइड उभयधर्मी है। सोडियम और कैल्सियम के ऑक्साइड क्षारकीय तथा सल्फर डाइऑक्साइड अम्लीय है।
  - id: chemistry-051
    topicId: reactions-acids-salts
    level: hard
    en:
      stem: The brown fumes given off on heating lead nitrate are
      options: [nitrogen dioxide, nitrous oxide, lead oxide vapour, ammonia]
      solution: Lead nitrate decomposes into lead oxide, nitrogen dioxide and oxygen. The lead oxide stays behind as a yellow solid.
    hi:
      stem: लेड नाइट्रेट को गर्म करने पर निकलने वाला भूरा धुआँ किसका होता है?
      options: [नाइट्रोजन डाइऑक्साइड, नाइट्रस ऑक्साइड, लेड मोनोऑक्साइड की वाष्प, अमोनिया]
      solution: लेड नाइट्रेट के वियोजन से लेड ऑक्साइड, नाइट्रोजन डाइऑक्साइड और ऑक्सीजन बनते हैं। लेड ऑक्साइड पीले ठोस के रूप में बचता है।
  - id: chemistry-052
    topicId: reactions-acids-salts
    level: hard
    en:
      stem: Hardness of water due to which salt is removed by boiling?
      options: [Calcium bicarbonate, Calcium sulphate, Magnesium chloride, Magnesium sulphate]
      solution: Boiling breaks the bicarbonate down to an insoluble carbonate. Chlorides and sulphates cause permanent hardness.
    hi:
      stem: किस लवण से उत्पन्न जल की कठोरता उबालने से दूर हो जाती है?
      options: [कैल्सियम बाइकार्बोनेट, कैल्सियम सल्फेट, मैग्नीशियम क्लोराइड, मैग्नीशियम सल्फेट]
      solution: उबालने पर बाइकार्बोनेट टूटकर अविलेय कार्बोनेट बनाता है। क्लोराइड और सल्फेट स्थायी कठोरता उत्पन्न करते हैं।
  - id: chemistry-053
    topicId: reactions-acids-salts
    level: hard
    en:
      stem: Which catalyst is used in the Haber process for ammonia?
      options: [Iron, Platinum, Vanadium pentoxide, Manganese dioxide]
      solution: Nitrogen and hydrogen combine over iron at high pressure. Vanadium pentoxide is the catalyst in the contact process for sulphuric acid.
    hi:
      stem: अमोनिया बनाने की हैबर विधि में कौन-सा उत्प्रेरक प्रयुक्त होता है?
      options: [लोहा, प्लैटिनम, वैनेडियम पेंटॉक्साइड, मैंगनीज डाइऑक्साइड]
      solution: उच्च दाब पर लोहे की उपस्थिति में नाइट्रोजन और हाइड्रोजन संयोग करते हैं। वैनेडियम पेंटॉक्साइड सल्फ्यूरिक अम्ल की संपर्क विधि का उत्प्रेरक है।
  - id: chemistry-054
    topicId: reactions-acids-salts
    level: hard
    en:
      stem: How many water molecules are in one formula unit of blue vitriol?
      options: [5, 7, 10, 2]
      solution: Blue vitriol is CuSO₄·5H₂O. Heating drives off the water and turns the crystals white.
    hi:
      stem: नीले थोथे की एक सूत्र इकाई में जल के कितने अणु होते हैं?
      options: [5, 7, 10, 2]
      solution: नीला थोथा CuSO₄·5H₂O है। गर्म करने पर जल निकल जाता है और क्रिस्टल सफेद हो जाते हैं।
  - id: chemistry-055
    topicId: metals-and-carbon
    level: hard
    en:
      stem: Heating a sulphide ore strongly in excess air is called
      options: [roasting, calcination, leaching, liquation]
      solution: Roasting turns the sulphide into an oxide, which is easier to reduce. Calcination heats carbonate ores in limited air.
    hi:
      stem: सल्फाइड अयस्क को वायु की अधिकता में तेज गर्म करना क्या कहलाता है?
      options: [भर्जन, निस्तापन, निक्षालन, द्रवगलन]
      solution: भर्जन से सल्फाइड ऑक्साइड में बदलता है, जिसका अपचयन सरल है। निस्तापन में कार्बोनेट अयस्क को सीमित वायु में गर्म करते हैं।
  - id: chemistry-056
    topicId: metals-and-carbon
    level: hard
    en:
      stem: The thermite reaction used to weld rails is between iron(III) oxide and
      options: [aluminium, copper, carbon monoxide, hydrogen]
      solution: Aluminium reduces the oxide with so much heat that the iron forms molten. It runs into the joint and solidifies.
    hi:
      stem: रेल पटरी जोड़ने की थर्मिट अभिक्रिया आयरन(III) ऑक्साइड और किसके बीच होती है?
      options: [ऐलुमिनियम, ताँबा, कार्बन मोनोऑक्साइड, हाइड्रोजन]
      solution: ऐलुमिनियम द्वारा अपचयन में इतनी ऊष्मा निकलती है कि लोहा पिघली अवस्था में मिलता है। वह जोड़ में भरकर जम जाता है।
  - id: chemistry-057
    topicId: metals-and-carbon
    level: hard
    en:
      stem: Warming ethanol with ethanoic acid and an acid catalyst gives a sweet-smelling
      options: [ester, ketone, aldehyde, alkene]
      solution: The product is the ester ethyl ethanoate, along with water. Esters are used in perfumes and flavours.
    hi:
      stem: अम्ल उत्प्रेरक के साथ एथेनॉल और एथेनॉइक अम्ल को गर्म करने पर कौन-सा सुगंधित यौगिक बनता है?
      options: [एस्टर, कीटोन, ऐल्डिहाइड, ऐल्कीन]
      solution: इससे जल के साथ एथिल एथेनोएट नामक एस्टर बनता है। एस्टर इत्र और स्वादकारकों में प्रयुक्त होते हैं।
  - id: chemistry-058
    topicId: metals-and-carbon
    level: hard
    en:
      stem: The black tarnish on silver ornaments is
      options: [silver sulphide, silver chloride, silver nitrate, silver carbonate]
      solution: Silver reacts with sulphur compounds in the air. The green coat on copper is instead a basic carbonate.
    hi:
      stem: चाँदी के आभूषणों पर जमने वाली काली परत किसकी होती है?
      options: [सिल्वर सल्फाइड, सिल्वर क्लोराइड, सिल्वर नाइट्रेट, सिल्वर कार्बोनेट]
      solution: चाँदी वायु के सल्फर यौगिकों से अभिक्रिया करती है। ताँबे की हरी परत क्षारकीय कार्बोनेट की होती है।
  - id: chemistry-059
    topicId: metals-and-carbon
    level: hard
    en:
      stem: Which compound is added to LPG so that a leak can be smelt?
      options: [Ethyl mercaptan, Ethyl acetate, Methyl isocyanate, Methyl chloride]
      solution: The fuel gases themselves have almost no smell. A trace of this sulphur compound, also called ethanethiol, gives the warning odour.
    hi:
      stem: रिसाव का गंध से पता लगाने के लिए LPG में क्या मिलाया जाता है?
      options: [एथिल मर्कैप्टन, एथिल ऐसीटेट, मेथिल आइसोसायनेट, मेथिल क्लोराइड]
      solution: ईंधन गैसें स्वयं लगभग गंधहीन हैं। एथेनथायोल कहलाने वाले इस सल्फर यौगिक की थोड़ी मात्रा तीखी गंध देती है।
  - id: chemistry-060
    topicId: metals-and-carbon
    level: hard
    en:
      stem: Which by-product forms when soap is made from fat and caustic soda?
      options: [Glycerol, Ethanol, Ethylene glycol, Acetone]
      solution: Saponification splits a fat into glycerol and sodium salts of fatty acids. Those salts are the soap.
    hi:
      stem: वसा और कास्टिक सोडा से साबुन बनाते समय कौन-सा उपोत्पाद मिलता है?
      options: [ग्लिसरॉल, एथेनॉल, एथिलीन ग्लाइकॉल, ऐसीटोन]
      solution: साबुनीकरण में वसा से ग्लिसरॉल और वसा अम्लों के सोडियम लवण बनते हैं। ये लवण ही साबुन हैं।
  - id: chemistry-061
    topicId: matter-and-atoms
    level: advanced
    en:
      stem: An ion X³⁺ has 10 electrons and 14 neutrons. What is the mass number of X?
      options: [27, 24, 21, 13]
      solution: The atom lost 3 electrons, so it has 13 protons. Its mass number is 13 + 14 = 27, that of aluminium.
    hi:
      stem: आयन X³⁺ में 10 इलेक्ट्रॉन और 14 न्यूट्रॉन हैं। X की द्रव्यमान संख्या क्या है?
      options: [27, 24, 21, 13]
      solution: परमाणु ने 3 इलेक्ट्रॉन खोए हैं, अतः उसमें 13 प्रोटॉन हैं। द्रव्यमान संख्या 13 + 14 = 27 है, अर्थात यह ऐलुमिनियम है।
  - id: chemistry-062
    topicId: matter-and-atoms
    level: advanced
    en:
      stem: Which sample has the most molecules? (H = 1, C = 12, N = 14, O = 16)
      options: [36 g of H₂O, 44 g of CO₂, 48 g of O₂, 42 g of N₂]
      solution: Divide each mass by the molar mass. Water gives 2 moles, carbon dioxide 1, and oxygen and nitrogen 1.5 each.
    hi:
      stem: किस नमूने में सबसे अधिक अणु हैं? (H = 1, C = 12, N = 14, O = 16)
      options: [36 g H₂O, 44 g CO₂, 48 g O₂, 42 g N₂]
      solution: हर द्रव्यमान को मोलर द्रव्यमान से भाग दें। जल के 2 मोल, कार्बन डाइऑक्साइड का 1 तथा ऑक्सीजन और नाइट्रोजन प्रत्येक के 1.5 मोल हैं।
  - id: chemistry-063
    topicId: matter-and-atoms
    level: advanced
    en:
      stem: "Which of these statements is or are true from sodium to chlorine across the third period?\nI. Atomic radius increases.\nII. Metallic character increases.\nIII. The number of valence electrons increases."
      options: [III only, I and III only, I and II only, II and III only]
      solution: Electrons join the same shell while the nuclear charge grows, so atoms shrink. They lose electrons less easily, so metallic character falls.
    hi:
      stem: "तीसरे आवर्त में सोडियम से क्लोरीन की ओर जाने पर कौन-सा/से कथन सही है/हैं?\nI. परमाणु त्रिज्या बढ़ती है।\nII. धात्विक गुण बढ़ता है।\nIII. संयोजी इलेक्ट्रॉनों की संख्या बढ़ती है।"
      options: [केवल III, केवल I और III, केवल I और II, केवल II और III]
      solution: इलेक्ट्रॉन उसी कोश में जुड़ते हैं और नाभिकीय आवेश बढ़ता है, अतः परमाणु छोटे होते हैं। इलेक्ट्रॉन त्यागना कठिन होने से धात्विक गुण घटता है।
  - id: chemistry-064
    topicId: matter-and-atoms
    level: advanced
    en:
      stem: Elements X and Y have atomic numbers 12 and 17. Their compound is
      options: [ionic XY₂, covalent XY₂, ionic X₂Y, covalent X₂Y]
      solution: X loses two electrons and each Y gains one, so electrons are transferred. The compound is magnesium chloride.
    hi:
      stem: तत्वों X और Y की परमाणु संख्याएँ 12 और 17 हैं। इनका यौगिक होगा—
      options: [आयनिक XY₂, सहसंयोजी XY₂, आयनिक X₂Y, सहसंयोजी X₂Y]
      solution: X दो इलेक्ट्रॉन देता है और प्रत्येक Y एक लेता है, अर्थात इलेक्ट्रॉनों का स्थानांतरण होता है। यह यौगिक मैग्नीशियम क्लोराइड है।
  - id: chemistry-065
    topicId: matter-and-atoms
    level: advanced
    en:
      stem: An element has two isotopes, of masses 10 u and 11 u. Its average atomic mass is 10.8 u. What is the share of the lighter isotope?
      options: [20%, 80%, 40%, 8%]
      solution: If its fraction is x, then 10x + 11(1 − x) = 10.8. So x = 0.2, or 20%.
    hi:
      stem: एक तत्व के दो समस्थानिकों के द्रव्यमान 10 u और 11 u हैं। औसत परमाणु द्रव्यमान 10.8 u है। हल्के समस्थानिक का प्रतिशत कितना है?
      options: [20%, 80%, 40%, 8%]
      solution: उसका अंश x हो तो 10x + 11(1 − x) = 10.8। अतः x = 0.2, अर्थात 20%।
  - id: chemistry-066
    topicId: matter-and-atoms
    level: advanced
    en:
      stem: "Which of these speed up the evaporation of water?\nI. A larger surface area\nII. Higher humidity\nIII. A stronger wind"
      options: [I and III only, I and II only, II and III only, All three]
      solution: A larger surface lets more molecules escape, and wind carries the vapour off. Humid air already holds much vapour and slows evaporation.
    hi:
      stem: "इनमें से किनसे जल का वाष्पीकरण तेज होता है?\nI. अधिक पृष्ठीय क्षेत्रफल\nII. अधिक आर्द्रता\nIII. तेज हवा"
      options: [केवल I और III, केवल I और II, केवल II और III, तीनों]
      solution: बड़ी सतह से अधिक अणु निकलते हैं और हवा वाष्प को हटा देती है। आर्द्र वायु में पहले ही बहुत वाष्प होती है, अतः वाष्पीकरण धीमा पड़ता है।
  - id: chemistry-067
    topicId: matter-and-atoms
    level: advanced
    en:
      stem: A radioactive sample of 80 g has 5 g left undecayed after 24 days. What is its half-life?
      options: [6 days, 8 days, 12 days, 4 days]
      solution: From 80 g to 5 g is four halvings. Each takes 24/4 = 6 days.
    hi:
      stem: 80 g के रेडियोधर्मी नमूने में 24 दिन बाद 5 g अविघटित बचता है। इसकी अर्धायु कितनी है?
      options: [6 दिन, 8 दिन, 12 दिन, 4 दिन]
      solution: 80 g से 5 g होने में मात्रा चार बार आधी होती है। हर बार 24/4 = 6 दिन लगते हैं।
  - id: chemistry-068
    topicId: reactions-acids-salts
    level: advanced
    en:
      stem: Balance Fe + H₂O → Fe₃O₄ + H₂ with the smallest whole numbers. What is the sum of all four coefficients?
      options: [12, 11, 10, 8]
      solution: The balanced equation is 3Fe + 4H₂O → Fe₃O₄ + 4H₂. The sum is 3 + 4 + 1 + 4 = 12.
    hi:
      stem: Fe + H₂O → Fe₃O₄ + H₂ को लघुतम पूर्णांकों से संतुलित करने पर चारों गुणांकों का योग कितना होगा?
      options: [12, 11, 10, 8]
      solution: संतुलित समीकरण 3Fe + 4H₂O → Fe₃O₄ + 4H₂ है। योग 3 + 4 + 1 + 4 = 12 है।
  - id: chemistry-069
    topicId: reactions-acids-salts
    level: advanced
    en:
      stem: Which statement is correct for MnO₂ + 4HCl → MnCl₂ + 2H₂O + Cl₂?
      options: [MnO₂ is the oxidising agent, MnO₂ is the reducing agent, HCl is the oxidising agent, MnO₂ acts just as a catalyst]
      solution: Manganese dioxide loses oxygen and is reduced, so it is the oxidising agent. Hydrochloric acid is oxidised to chlorine.
    hi:
      stem: MnO₂ + 4HCl → MnCl₂ + 2H₂O + Cl₂ के लिए कौन-सा कथन सही है?
      options: [MnO₂ ऑक्सीकारक है, MnO₂ अपचायक है, HCl ऑक्सीकारक है, MnO₂ केवल उत्प्रेरक है]
      solution: मैंगनीज डाइऑक्साइड ऑक्सीजन खोकर अपचयित होता है, अतः वह ऑक्सीकारक है। हाइड्रोक्लोरिक अम्ल का क्लोरीन में ऑक्सीकरण होता है।
  - id: chemistry-070
    topicId: reactions-acids-salts
    level: advanced
    en:
      stem: "Arrange these aqueous solutions by increasing pH.\nP. Sodium carbonate\nQ. Ammonium chloride\nR. Potassium nitrate"
      options: [Q–R–P, P–R–Q, R–P–Q, Q–P–R]
      solution: Ammonium chloride, from a strong acid and a weak base, is acidic. Potassium nitrate is neutral, and sodium carbonate, from a weak acid, is basic.
    hi:
      stem: "इन जलीय विलयनों को pH के बढ़ते क्रम में रखिए।\nP. सोडियम कार्बोनेट\nQ. अमोनियम क्लोराइड\nR. पोटैशियम नाइट्रेट"
      options: [Q–R–P, P–R–Q, R–P–Q, Q–P–R]
      solution: प्रबल अम्ल और दुर्बल क्षारक से बना अमोनियम क्लोराइड अम्लीय है। पोटैशियम नाइट्रेट उदासीन और दुर्बल अम्ल से बना सोडियम कार्बोनेट क्षारीय है।
  - id: chemistry-071
    topicId: reactions-acids-salts
    level: advanced
    en:
      stem: "Which of these statements about the chlor-alkali process is or are correct?\nI. It electrolyses brine.\nII. Chlorine is released at the anode.\nIII. Sodium hydroxide is a product."
      options: [All three, I and III only, I and II only, I only]
      solution: Electrolysis of brine gives chlorine at the anode and hydrogen at the cathode. Sodium hydroxide forms near the cathode.
    hi:
      stem: "क्लोर-क्षार प्रक्रिया के बारे में कौन-सा/से कथन सही है/हैं?\nI. इसमें लवण-जल का विद्युत अपघटन होता है।\nII. क्लोरीन ऐनोड पर निकलती है।\nIII. सोडियम हाइड्रॉक्साइड एक उत्पाद है।"
      options: [तीनों, केवल I और III, केवल I और II, केवल I]
      solution: लवण-जल के विद्युत अपघटन से ऐनोड पर क्लोरीन और कैथोड पर हाइड्रोजन मिलती है। सोडियम हाइड्रॉक्साइड कैथोड के पास बनता है।
  - id: chemistry-072
    topicId: reactions-acids-salts
    level: advanced
    en:
      stem: What mass of quicklime forms when 50 g of pure CaCO₃ decomposes fully? (Ca = 40, C = 12, O = 16)
      options: [28 g, 22 g, 56 g, 20 g]
      solution: 100 g of the carbonate gives 56 g of quicklime (CaO). Half as much gives 28 g, and the rest escapes as gas.
    hi:
      stem: 50 g शुद्ध CaCO₃ के पूर्ण वियोजन से कितना बिना बुझा चूना बनेगा? (Ca = 40, C = 12, O = 16)
      options: [28 g, 22 g, 56 g, 20 g]
      solution: 100 g कार्बोनेट से 56 g बिना बुझा चूना (CaO) बनता है। आधी मात्रा से 28 g बनेगा और शेष गैस बनकर निकलेगा।
  - id: chemistry-073
    topicId: reactions-acids-salts
    level: advanced
    en:
      stem: Solution X has pH 2 and solution Y has pH 5. The hydrogen ion concentration of X is
      options: [1000 times that of Y, 3 times that of Y, 1/1000 of that of Y, 100000 times that of Y]
      solution: Each step down the pH scale multiplies the concentration by ten. Three steps give 1000 times.
    hi:
      stem: विलयन X का pH 2 और Y का pH 5 है। X में हाइड्रोजन आयनों की सांद्रता है—
      options: [Y की 1000 गुनी, Y की 3 गुनी, Y की 1/1000, Y की 100000 गुनी]
      solution: pH एक इकाई घटने पर सांद्रता दस गुनी होती है। तीन इकाइयों के अंतर से यह 1000 गुनी होगी।
  - id: chemistry-074
    topicId: reactions-acids-salts
    level: advanced
    en:
      stem: "Which of these are exothermic?\nI. Adding water to quicklime\nII. Diluting concentrated sulphuric acid\nIII. Splitting water by electrolysis"
      options: [I and II only, I only, II and III only, All three]
      solution: Slaking lime and diluting the acid both release much heat, so acid is added slowly to water. Electrolysis takes in energy.
    hi:
      stem: "इनमें से कौन-से प्रक्रम ऊष्माक्षेपी हैं?\nI. बिना बुझे चूने में जल मिलाना\nII. सांद्र सल्फ्यूरिक अम्ल को तनु करना\nIII. जल का विद्युत अपघटन"
      options: [केवल I और II, केवल I, केवल II और III, तीनों]
      solution: चूना बुझाने और अम्ल तनु करने में बहुत ऊष्मा निकलती है, इसलिए अम्ल को धीरे-धीरे जल में डालते हैं। विद्युत अपघटन ऊर्जा लेता है।
  - id: chemistry-075
    topicId: metals-and-carbon
    level: advanced
    en:
      stem: Metal P displaces Q from its salt solution but cannot displace R. Metal Q displaces S. What is the order of decreasing reactivity?
      options: [R > P > Q > S, P > R > Q > S, S > Q > P > R, R > Q > P > S]
      solution: A metal displaces those less reactive than itself. So P lies below R and above Q, and Q lies above S.
    hi:
      stem: धातु P, Q को उसके लवण विलयन से विस्थापित करती है, पर R को नहीं। धातु Q, S को विस्थापित करती है। क्रियाशीलता का घटता क्रम क्या है?
      options: [R > P > Q > S, P > R > Q > S, S > Q > P > R, R > Q > P > S]
      solution: धातु अपने से कम क्रियाशील धातु को विस्थापित करती है। अतः P का स्थान R से नीचे और Q से ऊपर है तथा Q, S से ऊपर है।
  - id: chemistry-076
    topicId: metals-and-carbon
    level: advanced
    en:
      stem: Which metals come from cinnabar, galena and haematite, in that order?
      options: ["Mercury, lead, iron", "Mercury, zinc, manganese", "Copper, lead, manganese", "Copper, zinc, iron"]
      solution: Cinnabar is HgS, galena PbS and haematite Fe₂O₃. Zinc comes from zinc blende and calamine.
    hi:
      stem: सिनेबार, गैलेना और हेमेटाइट से क्रमशः कौन-सी धातुएँ मिलती हैं?
      options: ["पारा, सीसा, लोहा", "पारा, जस्ता, मैंगनीज", "ताँबा, सीसा, मैंगनीज", "ताँबा, जस्ता, लोहा"]
      solution: सिनेबार HgS, गैलेना PbS और हेमेटाइट Fe₂O₃ है। जस्ता जिंक ब्लेंड और कैलामाइन से मिलता है।
  - id: chemistry-077
    topicId: metals-and-carbon
    level: advanced
    en:
      stem: How many covalent bonds are in one molecule of the third member of the alkane series?
      options: [10, 8, 7, 11]
      solution: The third alkane is propane, C₃H₈. It has 2 carbon–carbon and 8 carbon–hydrogen bonds, 10 in all.
    hi:
      stem: ऐल्केन श्रेणी के तीसरे सदस्य के एक अणु में कितने सहसंयोजी आबंध होते हैं?
      options: [10, 8, 7, 11]
      solution: तीसरा ऐल्केन प्रोपेन (C₃H₈) है। इसमें 2 कार्बन–कार्बन और 8 कार्बन–हाइड्रोजन आबंध, कुल 10 होते हैं।
  - id: chemistry-078
    topicId: metals-and-carbon
    level: advanced
    en:
      stem: "Which of these statements about the electrolytic refining of copper is or are correct?\nI. Impure copper is the cathode.\nII. The electrolyte is acidified copper sulphate.\nIII. Insoluble impurities settle below the anode."
      options: [II and III only, II only, I and II only, I and III only]
      solution: Impure copper is the anode and dissolves, while pure copper deposits on the cathode. The anode mud may contain silver and gold.
    hi:
      stem: "ताँबे के विद्युत अपघटनी परिष्करण के बारे में कौन-सा/से कथन सही है/हैं?\nI. अशुद्ध ताँबा कैथोड होता है।\nII. विद्युत अपघट्य अम्लीकृत कॉपर सल्फेट होता है।\nIII. अविलेय अशुद्धियाँ ऐनोड के नीचे बैठती हैं।"
      options: [केवल II और III, केवल II, केवल I और II, केवल I और III]
      solution: अशुद्ध ताँबा ऐनोड बनकर घुलता है और शुद्ध ताँबा कैथोड पर जमता है। ऐनोड पंक में चाँदी और सोना मिल सकते हैं।
  - id: chemistry-079
    topicId: metals-and-carbon
    level: advanced
    en:
      stem: Ethanol heated with excess concentrated sulphuric acid at 443 K gives gas X. X reacts with hydrogen over nickel to give Y. What is Y?
      options: [Ethane, Ethene, Ethyne, Ethanal]
      solution: The acid removes water from ethanol, so X is ethene. Hydrogen adds across its double bond to give ethane.
    hi:
      stem: एथेनॉल को सांद्र सल्फ्यूरिक अम्ल की अधिकता में 443 K पर गर्म करने से गैस X बनती है। निकैल की उपस्थिति में X हाइड्रोजन से मिलकर Y बनाती है। Y क्या है?
      options: [एथेन, एथीन, एथाइन, एथेनैल]
      solution: अम्ल एथेनॉल से जल निकालता है, अतः X एथीन है। उसके द्वि-आबंध पर हाइड्रोजन जुड़ने से एथेन बनती है।
  - id: chemistry-080
    topicId: metals-and-carbon
    level: advanced
    en:
      stem: "Which statements are correct?\nI. In a soap micelle in water, the hydrocarbon tails point inward.\nII. Soap forms scum with calcium ions.\nIII. Synthetic detergents fail to clean in hard water."
      options: [I and II only, I and III only, II and III only, All three]
      solution: The tails hold oil at the centre of the micelle, and calcium ions precipitate soap. Detergents form no such scum and work in hard water.
    hi:
      stem: "कौन-से कथन सही हैं?\nI. जल में साबुन के मिसेल की हाइड्रोकार्बन पूँछें भीतर की ओर होती हैं।\nII. साबुन कैल्सियम आयनों के साथ अवक्षेप बनाता है।\nIII. संश्लेषित अपमार्जक कठोर जल में सफाई नहीं कर पाते।"
      options: [केवल I और II, केवल I और III, केवल II और III, तीनों]
      solution: पूँछें तेल को मिसेल के केंद्र में पकड़ती हैं और कैल्सियम आयन साबुन को अवक्षेपित करते हैं। अपमार्जक ऐसा अवक्षेप नहीं बनाते और कठोर जल में भी काम करते हैं।
  - id: chemistry-081
    topicId: metals-and-carbon
    level: easy
    reserved: true
    en:
      stem: Diamond is a form of which element?
      options: [Carbon, Silicon, Boron, Sulphur]
      solution: Each carbon atom in diamond bonds to four others in a rigid network. This makes it extremely hard.
    hi:
      stem: हीरा किस तत्व का रूप है?
      options: [कार्बन, सिलिकॉन, बोरॉन, सल्फर]
      solution: हीरे में हर कार्बन परमाणु चार अन्य परमाणुओं से दृढ़ जालक में जुड़ा होता है। इसी से यह अत्यंत कठोर है।
  - id: chemistry-082
    topicId: matter-and-atoms
    level: easy
    reserved: true
    en:
      stem: Cream is separated from milk in a dairy by
      options: [centrifugation, crystallisation, distillation, chromatography]
      solution: Rapid spinning throws the denser skimmed milk outward. The lighter cream collects near the centre.
    hi:
      stem: डेयरी में दूध से क्रीम किस विधि से अलग की जाती है?
      options: [अपकेंद्रण, क्रिस्टलीकरण, आसवन, वर्णलेखन]
      solution: तेज घुमाने पर भारी सप्रेटा दूध बाहर की ओर जाता है। हल्की क्रीम केंद्र के पास इकट्ठी होती है।
  - id: chemistry-083
    topicId: reactions-acids-salts
    level: medium
    reserved: true
    en:
      stem: Which acid is used in a lead storage battery?
      options: [Sulphuric acid, Nitric acid, Hydrochloric acid, Phosphoric acid]
      solution: Plates of lead and lead dioxide stand in sulphuric acid. The acid grows more dilute as the battery discharges.
    hi:
      stem: सीसा संचायक बैटरी में कौन-सा अम्ल प्रयुक्त होता है?
      options: [सल्फ्यूरिक अम्ल, नाइट्रिक अम्ल, हाइड्रोक्लोरिक अम्ल, फॉस्फोरिक अम्ल]
      solution: लेड और लेड डाइऑक्साइड की प्लेटें सल्फ्यूरिक अम्ल में डूबी रहती हैं। बैटरी खर्च होने पर अम्ल तनु होता जाता है।
  - id: chemistry-084
    topicId: metals-and-carbon
    level: medium
    reserved: true
    en:
      stem: Which element chiefly makes stainless steel resist rust?
      options: [Chromium, Carbon, Manganese, Magnesium]
      solution: Chromium forms a thin, self-repairing oxide film on the surface. Nickel is often added too.
    hi:
      stem: स्टेनलेस स्टील मुख्यतः किस तत्व के कारण जंगरोधी होता है?
      options: [क्रोमियम, कार्बन, मैंगनीज, मैग्नीशियम]
      solution: क्रोमियम सतह पर ऑक्साइड की पतली परत बनाता है, जो खुरचने पर फिर बन जाती है। इसमें प्रायः निकैल भी मिलाया जाता है।
  - id: chemistry-085
    topicId: reactions-acids-salts
    level: medium
    reserved: true
    en:
      stem: Litmus dye is obtained from
      options: [lichens, mosses, turmeric, hibiscus petals]
      solution: Litmus is a natural indicator extracted from lichens. It is purple in a neutral solution.
    hi:
      stem: लिटमस रंजक किससे प्राप्त होता है?
      options: [लाइकेन, मॉस, हल्दी, गुड़हल की पंखुड़ी]
      solution: लिटमस लाइकेन से निकाला गया प्राकृतिक सूचक है। उदासीन विलयन में इसका रंग बैंगनी होता है।
  - id: chemistry-086
    topicId: matter-and-atoms
    level: hard
    reserved: true
    en:
      stem: Newlands’ law of octaves held good only up to which element?
      options: [Calcium, Chlorine, Magnesium, Bromine]
      solution: Up to calcium, every eighth element resembled the first. Heavier elements did not fit the pattern.
    hi:
      stem: न्यूलैंड्स का अष्टक नियम किस तत्व तक ही लागू होता था?
      options: [कैल्सियम, क्लोरीन, मैग्नीशियम, ब्रोमीन]
      solution: कैल्सियम तक हर आठवें तत्व के गुण पहले से मिलते थे। उससे भारी तत्व इस क्रम में ठीक नहीं बैठे।
