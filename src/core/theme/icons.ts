import Accessibility from 'lucide-react-native/icons/accessibility';
import Activity from 'lucide-react-native/icons/activity';
import Armchair from 'lucide-react-native/icons/armchair';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Baby from 'lucide-react-native/icons/baby';
import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import Bus from 'lucide-react-native/icons/bus';
import Calendar from 'lucide-react-native/icons/calendar';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import Contrast from 'lucide-react-native/icons/contrast';
import Database from 'lucide-react-native/icons/database';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ExternalLink from 'lucide-react-native/icons/external-link';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Footprints from 'lucide-react-native/icons/footprints';
import FunnelX from 'lucide-react-native/icons/funnel-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Moon from 'lucide-react-native/icons/moon';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import Phone from 'lucide-react-native/icons/phone';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Route from 'lucide-react-native/icons/route';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Ship from 'lucide-react-native/icons/ship';
import Smartphone from 'lucide-react-native/icons/smartphone';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Star from 'lucide-react-native/icons/star';
import Ticket from 'lucide-react-native/icons/ticket';
import Toilet from 'lucide-react-native/icons/toilet';
import TrainFront from 'lucide-react-native/icons/train-front';
import TrainFrontTunnel from 'lucide-react-native/icons/train-front-tunnel';
import TrainTrack from 'lucide-react-native/icons/train-track';
import TramFront from 'lucide-react-native/icons/tram-front';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import TriangleRight from 'lucide-react-native/icons/triangle-right';
import Type from 'lucide-react-native/icons/type';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';

import { LiftGlyph, StairsGlyph } from './custom-icons';

// Each icon is imported by subpath. The package index would bundle all of them.
export const ICONS = {
  ahead: ArrowRight,
  baby: Baby,
  back: ChevronLeft,
  boat: Ship,
  bus: Bus,
  calendar: Calendar,
  cash: Banknote,
  change: ArrowLeftRight,
  check: Check,
  clock: Clock,
  close: X,
  collapse: ChevronUp,
  dashboard: LayoutDashboard,
  data: Database,
  delete: Trash2,
  device: Smartphone,
  entrance: DoorOpen,
  error: OctagonX,
  escalator: ChevronsUpDown,
  expand: ChevronDown,
  filter: FunnelX,
  font: Type,
  forward: ChevronRight,
  gate: Ticket,
  help: LifeBuoy,
  hidden: EyeOff,
  hourglass: Hourglass,
  info: Info,
  lift: LiftGlyph,
  link: ExternalLink,
  list: List,
  locate: LocateFixed,
  map: MapIcon,
  more: Ellipsis,
  night: Moon,
  noAccess: Ban,
  noResults: SearchX,
  offline: WifiOff,
  origin: CircleDot,
  parking: SquareParking,
  partial: Contrast,
  phone: Phone,
  pin: MapPin,
  plan: Route,
  privacy: ShieldCheck,
  ramp: TriangleRight,
  refresh: RefreshCw,
  search: Search,
  seat: Armchair,
  settings: Settings,
  stairs: StairsGlyph,
  star: Star,
  status: Activity,
  stepFree: Accessibility,
  success: CircleCheck,
  swap: ArrowUpDown,
  taxi: CarTaxiFront,
  toilet: Toilet,
  track: TrainTrack,
  train: TrainFront,
  tram: TramFront,
  tube: TrainFrontTunnel,
  unknown: CircleQuestionMark,
  walk: Footprints,
  warning: TriangleAlert,
  wifi: Wifi,
} as const;
