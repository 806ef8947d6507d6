import type { BilingualText } from '../../../../src/common/localized-text.js';
import { parseWord } from './word-relations.js';

interface WordCategory {
  /** A plural noun phrase. */
  name: BilingualText;
  members: BilingualText[];
}

function createCategory(name: string, members: string): WordCategory {
  return { name: parseWord(name), members: members.split(', ').map(parseWord) };
}

/** Pairs of related, disjoint categories. */
export const CATEGORY_PAIRS: Record<'easy' | 'medium', WordCategory[][]> = {
  easy: [
    [
      createCategory('cereals/अनाज', 'Wheat/गेहूँ, Rice/चावल, Barley/जौ, Maize/मक्का'),
      createCategory('spices/मसाले', 'Cumin/जीरा, Clove/लौंग, Cardamom/इलायची, Fennel/सौंफ'),
    ],
    [
      createCategory('rivers/नदियाँ', 'Ganga/गंगा, Yamuna/यमुना, Godavari/गोदावरी, Kaveri/कावेरी'),
      createCategory(
        'mountain ranges/पर्वत श्रेणियाँ',
        'Aravalli/अरावली, Satpura/सतपुड़ा, Vindhya/विंध्य, Shivalik/शिवालिक',
      ),
    ],
    [
      createCategory(
        'units of length/लंबाई के मात्रक',
        'Metre/मीटर, Mile/मील, Inch/इंच, Kilometre/किलोमीटर',
      ),
      createCategory(
        'units of mass/द्रव्यमान के मात्रक',
        'Gram/ग्राम, Quintal/क्विंटल, Tonne/टन, Kilogram/किलोग्राम',
      ),
    ],
    [
      createCategory('birds/पक्षी', 'Parrot/तोता, Crow/कौआ, Pigeon/कबूतर, Sparrow/गौरैया'),
      createCategory('insects/कीट', 'Butterfly/तितली, Mosquito/मच्छर, Housefly/मक्खी, Locust/टिड्डी'),
    ],
  ],
  medium: [
    [
      createCategory('metals/धातुएँ', 'Iron/लोहा, Copper/ताँबा, Zinc/जस्ता, Aluminium/ऐलुमिनियम'),
      createCategory(
        'non-metals/अधातुएँ',
        'Sulphur/गंधक, Carbon/कार्बन, Phosphorus/फ़ॉस्फ़ोरस, Iodine/आयोडीन',
      ),
    ],
    [
      createCategory(
        'string instruments/तार वाले वाद्य',
        'Sitar/सितार, Veena/वीणा, Sarod/सरोद, Tanpura/तानपुरा',
      ),
      createCategory(
        'percussion instruments/ताल वाद्य',
        'Tabla/तबला, Dholak/ढोलक, Mridangam/मृदंगम, Pakhawaj/पखावज',
      ),
    ],
    [
      createCategory(
        'plane figures/समतल आकृतियाँ',
        'Square/वर्ग, Triangle/त्रिभुज, Pentagon/पंचभुज, Hexagon/षट्भुज',
      ),
      createCategory(
        'solid figures/ठोस आकृतियाँ',
        'Cube/घन, Cuboid/घनाभ, Prism/प्रिज़्म, Pyramid/पिरामिड',
      ),
    ],
    [
      createCategory(
        'input devices/इनपुट उपकरण',
        'Keyboard/कीबोर्ड, Mouse/माउस, Scanner/स्कैनर, Joystick/जॉयस्टिक',
      ),
      createCategory(
        'output devices/आउटपुट उपकरण',
        'Monitor/मॉनिटर, Printer/प्रिंटर, Projector/प्रोजेक्टर, Plotter/प्लॉटर',
      ),
    ],
  ],
};
