/** The prices that the field cases assume. */
export const TEST_MENU = [
  {
    name: 'Drinks',
    color: 'amber',
    vatClass: 'drink',
    notePresets: [],
    articles: [
      { name: 'Beer', priceCents: 400, icon: 'glass-mug-variant' },
      { name: 'Weizen', priceCents: 450, icon: 'beer' },
      { name: 'Cola', priceCents: 250, icon: 'bottle-soda-classic' },
      { name: 'Stein', priceCents: 400, depositCents: 200, icon: 'glass-mug' },
      { name: 'Riesling', priceCents: 450, icon: 'glass-wine', cluster: 'Wine' },
      { name: 'Spritzer', priceCents: 350, icon: 'glass-wine', cluster: 'Wine' },
    ],
  },
  {
    name: 'Grill',
    color: 'red',
    vatClass: 'food',
    notePresets: ['No mustard', 'Ketchup'],
    articles: [
      { name: 'Sausage', priceCents: 350, icon: 'sausage' },
      { name: 'Fries', priceCents: 300, icon: 'french-fries' },
    ],
  },
];
