import add from '@iconify-icons/ion/add';
import alertCircle from '@iconify-icons/ion/alert-circle';
import arrowBack from '@iconify-icons/ion/arrow-back';
import arrowForward from '@iconify-icons/ion/arrow-forward';
import cart from '@iconify-icons/ion/cart';
import checkmark from '@iconify-icons/ion/checkmark';
import checkmarkCircle from '@iconify-icons/ion/checkmark-circle';
import chevronForward from '@iconify-icons/ion/chevron-forward';
import closeCircle from '@iconify-icons/ion/close-circle';
import cloudOffline from '@iconify-icons/ion/cloud-offline';
import informationCircle from '@iconify-icons/ion/information-circle';
import moon from '@iconify-icons/ion/moon';
import qrCode from '@iconify-icons/ion/qr-code';
import receipt from '@iconify-icons/ion/receipt';
import refresh from '@iconify-icons/ion/refresh';
import remove from '@iconify-icons/ion/remove';
import restaurant from '@iconify-icons/ion/restaurant';
import time from '@iconify-icons/ion/time';
import wallet from '@iconify-icons/ion/wallet';
import warning from '@iconify-icons/ion/warning';
import type { IconName } from '@/components/ui/Icon';

export type SvgIcon = typeof add;

/** The Ionicons that the page and its primitives draw. */
export const INTERFACE_ICONS: Partial<Record<IconName, SvgIcon>> = {
  add,
  'alert-circle': alertCircle,
  'arrow-back': arrowBack,
  'arrow-forward': arrowForward,
  cart,
  checkmark,
  'checkmark-circle': checkmarkCircle,
  'chevron-forward': chevronForward,
  'close-circle': closeCircle,
  'cloud-offline': cloudOffline,
  'information-circle': informationCircle,
  moon,
  'qr-code': qrCode,
  receipt,
  refresh,
  remove,
  restaurant,
  time,
  wallet,
  warning,
};
