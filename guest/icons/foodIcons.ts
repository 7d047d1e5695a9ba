import baguette from '@iconify-icons/mdi/baguette';
import beer from '@iconify-icons/mdi/beer';
import bottleSodaClassic from '@iconify-icons/mdi/bottle-soda-classic';
import bottleWine from '@iconify-icons/mdi/bottle-wine';
import bowlMix from '@iconify-icons/mdi/bowl-mix';
import cakeVariant from '@iconify-icons/mdi/cake-variant';
import carrot from '@iconify-icons/mdi/carrot';
import cheese from '@iconify-icons/mdi/cheese';
import coffee from '@iconify-icons/mdi/coffee';
import cookie from '@iconify-icons/mdi/cookie';
import cup from '@iconify-icons/mdi/cup';
import cupWater from '@iconify-icons/mdi/cup-water';
import cupcake from '@iconify-icons/mdi/cupcake';
import fish from '@iconify-icons/mdi/fish';
import foodDrumstick from '@iconify-icons/mdi/food-drumstick';
import foodHotDog from '@iconify-icons/mdi/food-hot-dog';
import foodSteak from '@iconify-icons/mdi/food-steak';
import frenchFries from '@iconify-icons/mdi/french-fries';
import glassCocktail from '@iconify-icons/mdi/glass-cocktail';
import glassFlute from '@iconify-icons/mdi/glass-flute';
import glassMug from '@iconify-icons/mdi/glass-mug';
import glassMugVariant from '@iconify-icons/mdi/glass-mug-variant';
import glassWine from '@iconify-icons/mdi/glass-wine';
import hamburger from '@iconify-icons/mdi/hamburger';
import iceCream from '@iconify-icons/mdi/ice-cream';
import pasta from '@iconify-icons/mdi/pasta';
import pizza from '@iconify-icons/mdi/pizza';
import pretzel from '@iconify-icons/mdi/pretzel';
import sausage from '@iconify-icons/mdi/sausage';
import silverwareForkKnife from '@iconify-icons/mdi/silverware-fork-knife';
import tea from '@iconify-icons/mdi/tea';
import ticket from '@iconify-icons/mdi/ticket';
import type { ArticleIcon } from '@wimpel/domain/menu/menuSettings';
import type { SvgIcon } from './interfaceIcons';

export const FOOD_ICONS: Record<ArticleIcon, SvgIcon> = {
  baguette,
  beer,
  'bottle-soda-classic': bottleSodaClassic,
  'bottle-wine': bottleWine,
  'bowl-mix': bowlMix,
  'cake-variant': cakeVariant,
  carrot,
  cheese,
  coffee,
  cookie,
  cup,
  'cup-water': cupWater,
  cupcake,
  fish,
  'food-drumstick': foodDrumstick,
  'food-hot-dog': foodHotDog,
  'food-steak': foodSteak,
  'french-fries': frenchFries,
  'glass-cocktail': glassCocktail,
  'glass-flute': glassFlute,
  'glass-mug': glassMug,
  'glass-mug-variant': glassMugVariant,
  'glass-wine': glassWine,
  hamburger,
  'ice-cream': iceCream,
  pasta,
  pizza,
  pretzel,
  sausage,
  'silverware-fork-knife': silverwareForkKnife,
  tea,
  ticket,
};
