// One import for each icon: Metro would bundle the package's whole index.
import {faArrowDown} from '@fortawesome/free-solid-svg-icons/faArrowDown';
import {faArrowUp} from '@fortawesome/free-solid-svg-icons/faArrowUp';
import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {faBookmark} from '@fortawesome/free-solid-svg-icons/faBookmark';
import {faBriefcase} from '@fortawesome/free-solid-svg-icons/faBriefcase';
import {faCalculator} from '@fortawesome/free-solid-svg-icons/faCalculator';
import {faCalendarDay} from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import {faChartLine} from '@fortawesome/free-solid-svg-icons/faChartLine';
import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {faCircleInfo} from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import {faCircleXmark} from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import {faClockRotateLeft} from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import {faEllipsisVertical} from '@fortawesome/free-solid-svg-icons/faEllipsisVertical';
import {faGear} from '@fortawesome/free-solid-svg-icons/faGear';
import {faHourglassHalf} from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import {faLink} from '@fortawesome/free-solid-svg-icons/faLink';
import {faListUl} from '@fortawesome/free-solid-svg-icons/faListUl';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {faRepeat} from '@fortawesome/free-solid-svg-icons/faRepeat';
import {faRotateRight} from '@fortawesome/free-solid-svg-icons/faRotateRight';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {faWifi} from '@fortawesome/free-solid-svg-icons/faWifi';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';

export const icons = {
  add: faPlus,
  arrowDown: faArrowDown,
  arrowUp: faArrowUp,
  back: faChevronLeft,
  bookmark: faBookmark,
  briefcase: faBriefcase,
  calculator: faCalculator,
  calendar: faCalendarDay,
  chart: faChartLine,
  check: faCheck,
  clear: faCircleXmark,
  close: faXmark,
  delete: faTrash,
  edit: faPen,
  expand: faChevronDown,
  forward: faChevronRight,
  history: faClockRotateLeft,
  hourglass: faHourglassHalf,
  info: faCircleInfo,
  link: faLink,
  list: faListUl,
  lock: faLock,
  menu: faEllipsisVertical,
  repeat: faRepeat,
  retry: faRotateRight,
  search: faMagnifyingGlass,
  settings: faGear,
  share: faArrowUpFromBracket,
  warning: faTriangleExclamation,
  wifi: faWifi,
};

export type IconName = keyof typeof icons;
