import type { ArticleIcon, VatClass } from './menuSettings';
import { normalizeSearchText } from './searchMenuItems';

type IconRule = [icon: ArticleIcon, pattern: RegExp];

/**
 * Patterns apply to the output of `normalizeSearchText`, in which `Baguette` is `bagutte`.
 * The first match wins, so `Käsekuchen` is a cake.
 */
const RULES_BY_CLASS: Record<VatClass, IconRule[]> = {
  food: [
    ['pizza', /pizza|flammkuchen|zwiebelkuchen/],
    ['cupcake', /muffin|cupcake/],
    ['cake-variant', /kuchen|torte|cake|strudel/],
    ['food-hot-dog', /currywurst|hotdog/],
    ['hamburger', /burger/],
    ['fish', /fisch|fish|forelle|lachs|makrele|salmon/],
    ['food-drumstick', /hahnchen|hendl|gockel|chicken|haxe/],
    ['food-steak', /steak|schnitzel|braten|fleisch|leberkas|pork|beef/],
    ['bowl-mix', /wurstsalat|suppe|soup|eintopf|gulasch|chili/],
    ['sausage', /wurst|sausage|wiener|krakaur/],
    ['french-fries', /pommes|fries|fritten|chips/],
    ['pasta', /nudel|pasta|spatzle|spaghetti|maultasche/],
    ['bowl-mix', /sala[td]|reis$/],
    ['pretzel', /brez|pretzel/],
    ['cheese', /kase|cheese|obatzd/],
    ['baguette', /brot|semmel|weck|bagutte|sandwich|bread/],
    ['cookie', /waff|crepe|keks|cookie/],
    ['ice-cream', /eis$|eisbecher|icecream/],
    ['carrot', /gemuse|veg/],
  ],
  drink: [
    ['beer', /weizen|weissbier|wheat|hefe/],
    ['glass-mug', /radler|shandy|alster/],
    ['glass-mug-variant', /bier|beer$|beer\d|pils|helles|export|kolsch|lager/],
    ['glass-flute', /sekt|secco|champagne/],
    ['glass-wine', /wein|wine|riesling|burgunder|trollinger/],
    ['glass-cocktail', /cocktail|aperol|hugo|schnaps|likor|tonic|caipi/],
    ['bottle-soda-classic', /cola|limo|lemonade|spezi|fanta|sprite|soda/],
    ['cup-water', /wasser|water|sprudel/],
    ['coffee', /kaffee|coffee|espresso|cappuccino|latte|kakao/],
    ['tea', /tee|tea|punsch/],
  ],
};

/** Returns the icon that fits an article's name. Without `vatClass`, both food and drinks are considered. */
export function suggestIcon(name: string, vatClass: VatClass | undefined): ArticleIcon {
  const text = normalizeSearchText(name);
  const rules = vatClass ? RULES_BY_CLASS[vatClass] : Object.values(RULES_BY_CLASS).flat();
  const [icon] = rules.find(([, pattern]) => pattern.test(text)) ?? [];
  return icon ?? (vatClass === 'drink' ? 'cup' : 'silverware-fork-knife');
}
