import type { BilingualText } from '../../../../src/common/localized-text.js';

/** `subset` means that the earlier class of the pair lies inside the later one. */
export type Relation = 'subset' | 'overlap' | 'disjoint';

export interface VennLayout {
  /** For the class pairs (0, 1), (0, 2) and (1, 2). */
  relations: Relation[];
  /** [x, y, radius] of each class, relative to the centre of the figure. */
  circles: number[][];
}

export const VENN_LAYOUTS = {
  nested: {
    relations: ['subset', 'subset', 'subset'],
    circles: [
      [0, 0, 11],
      [0, 0, 23],
      [0, 0, 35],
    ],
  },
  siblings: {
    relations: ['disjoint', 'subset', 'subset'],
    circles: [
      [-16, 0, 12],
      [16, 0, 12],
      [0, 0, 35],
    ],
  },
  separate: {
    relations: ['disjoint', 'disjoint', 'disjoint'],
    circles: [
      [0, -18, 14],
      [-19, 15, 14],
      [19, 15, 14],
    ],
  },
  nestedAndSeparate: {
    relations: ['subset', 'disjoint', 'disjoint'],
    circles: [
      [-12, -12, 10],
      [-12, -12, 22],
      [21, 21, 14],
    ],
  },
  overlapping: {
    relations: ['overlap', 'overlap', 'overlap'],
    circles: [
      [0, -13, 22],
      [-13, 10, 22],
      [13, 10, 22],
    ],
  },
  overlappingSiblings: {
    relations: ['overlap', 'subset', 'subset'],
    circles: [
      [-11, 0, 18],
      [11, 0, 18],
      [0, 0, 35],
    ],
  },
  chain: {
    relations: ['disjoint', 'overlap', 'overlap'],
    circles: [
      [-17, -17, 17],
      [17, 17, 17],
      [0, 0, 17],
    ],
  },
  nestedAndCrossed: {
    relations: ['subset', 'overlap', 'overlap'],
    circles: [
      [-9, 0, 14],
      [-9, 0, 26],
      [16, 0, 20],
    ],
  },
} satisfies Record<string, VennLayout>;

export interface ClassTriple {
  layout: VennLayout;
  names: BilingualText[];
}

/** Each line holds the classes in the order of the layout, as "English|Hindi". */
function parseTriples(layout: VennLayout, lines: string[]): ClassTriple[] {
  return lines.map((line) => ({
    layout,
    names: line
      .split(', ')
      .map((pair) => pair.split('|'))
      .map(([en, hi]) => ({ en, hi })),
  }));
}

export const EASY_TRIPLES = [
  ...parseTriples(VENN_LAYOUTS.nested, [
    'sparrows|गौरैया, birds|पक्षी, living things|सजीव',
    'squares|वर्ग, quadrilaterals|चतुर्भुज, polygons|बहुभुज',
    'cobras|नाग, snakes|साँप, reptiles|सरीसृप',
    'mothers|माताएँ, women|महिलाएँ, humans|मनुष्य',
  ]),
  ...parseTriples(VENN_LAYOUTS.siblings, [
    'mangoes|आम, bananas|केले, fruits|फल',
    'buses|बसें, bicycles|साइकिलें, vehicles|वाहन',
    'gold|सोना, copper|ताँबा, metals|धातुएँ',
    'flutes|बाँसुरियाँ, sitars|सितार, musical instruments|वाद्य यंत्र',
  ]),
  ...parseTriples(VENN_LAYOUTS.separate, [
    'cows|गायें, horses|घोड़े, camels|ऊँट',
    'pens|कलम, chairs|कुर्सियाँ, shoes|जूते',
    'triangles|त्रिभुज, circles|वृत्त, squares|वर्ग',
  ]),
  ...parseTriples(VENN_LAYOUTS.nestedAndSeparate, [
    'parrots|तोते, birds|पक्षी, dogs|कुत्ते',
    'whales|व्हेल, mammals|स्तनधारी, crocodiles|मगरमच्छ',
    'shirts|कमीज़ें, clothes|वस्त्र, spoons|चम्मच',
    'ants|चींटियाँ, insects|कीट, frogs|मेंढक',
  ]),
];

export const MEDIUM_TRIPLES = [
  ...parseTriples(VENN_LAYOUTS.overlapping, [
    'teachers|शिक्षक, writers|लेखक, women|महिलाएँ',
    'farmers|किसान, graduates|स्नातक, Indians|भारतीय',
    'singers|गायक, dancers|नर्तक, students|विद्यार्थी',
  ]),
  ...parseTriples(VENN_LAYOUTS.overlappingSiblings, [
    'doctors|डॉक्टर, poets|कवि, humans|मनुष्य',
    'mothers|माताएँ, sisters|बहनें, females|स्त्रियाँ',
    'rectangles|आयत, rhombuses|समचतुर्भुज, quadrilaterals|चतुर्भुज',
    'fathers|पिता, brothers|भाई, males|पुरुष',
  ]),
  ...parseTriples(VENN_LAYOUTS.chain, [
    'dogs|कुत्ते, cats|बिल्लियाँ, pets|पालतू पशु',
    'boys|लड़के, girls|लड़कियाँ, athletes|खिलाड़ी',
    'chairs|कुर्सियाँ, doors|दरवाज़े, wooden objects|लकड़ी की वस्तुएँ',
    'roses|गुलाब, cars|कारें, red objects|लाल वस्तुएँ',
  ]),
  ...parseTriples(VENN_LAYOUTS.nestedAndCrossed, [
    'mothers|माताएँ, women|महिलाएँ, engineers|इंजीनियर',
    'fathers|पिता, men|पुरुष, lawyers|वकील',
    'chairs|कुर्सियाँ, furniture|फ़र्नीचर, plastic objects|प्लास्टिक की वस्तुएँ',
    'sarees|साड़ियाँ, clothes|वस्त्र, blue objects|नीली वस्तुएँ',
  ]),
];
