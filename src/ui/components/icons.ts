// One import per icon: Metro does not tree-shake the package's index.
import AArrowDown from 'lucide-react-native/icons/a-arrow-down';
import AArrowUp from 'lucide-react-native/icons/a-arrow-up';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import BetweenHorizontalStart from 'lucide-react-native/icons/between-horizontal-start';
import BookMarked from 'lucide-react-native/icons/book-marked';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BrushCleaning from 'lucide-react-native/icons/brush-cleaning';
import Calendar from 'lucide-react-native/icons/calendar';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ClipboardType from 'lucide-react-native/icons/clipboard-type';
import Clock from 'lucide-react-native/icons/clock';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Combine from 'lucide-react-native/icons/combine';
import Copy from 'lucide-react-native/icons/copy';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import Crop from 'lucide-react-native/icons/crop';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Eraser from 'lucide-react-native/icons/eraser';
import ExternalLink from 'lucide-react-native/icons/external-link';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileDown from 'lucide-react-native/icons/file-down';
import FileOutput from 'lucide-react-native/icons/file-output';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FileText from 'lucide-react-native/icons/file-text';
import Files from 'lucide-react-native/icons/files';
import Flag from 'lucide-react-native/icons/flag';
import Folder from 'lucide-react-native/icons/folder';
import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Funnel from 'lucide-react-native/icons/funnel';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Grip from 'lucide-react-native/icons/grip';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Hand from 'lucide-react-native/icons/hand';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Headphones from 'lucide-react-native/icons/headphones';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Image from 'lucide-react-native/icons/image';
import Info from 'lucide-react-native/icons/info';
import Lasso from 'lucide-react-native/icons/lasso';
import Layers from 'lucide-react-native/icons/layers';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListIndentDecrease from 'lucide-react-native/icons/list-indent-decrease';
import ListIndentIncrease from 'lucide-react-native/icons/list-indent-increase';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Minus from 'lucide-react-native/icons/minus';
import Moon from 'lucide-react-native/icons/moon';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import Music from 'lucide-react-native/icons/music';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Palette from 'lucide-react-native/icons/palette';
import PanelLeft from 'lucide-react-native/icons/panel-left';
import PanelsLeftBottom from 'lucide-react-native/icons/panels-left-bottom';
import PanelRight from 'lucide-react-native/icons/panel-right';
import Pause from 'lucide-react-native/icons/pause';
import Pen from 'lucide-react-native/icons/pen';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import Radio from 'lucide-react-native/icons/radio';
import RectangleEllipsis from 'lucide-react-native/icons/rectangle-ellipsis';
import Redo2 from 'lucide-react-native/icons/redo-2';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Reply from 'lucide-react-native/icons/reply';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Scale from 'lucide-react-native/icons/scale';
import Scissors from 'lucide-react-native/icons/scissors';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Shrink from 'lucide-react-native/icons/shrink';
import Signature from 'lucide-react-native/icons/signature';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Square from 'lucide-react-native/icons/square';
import Star from 'lucide-react-native/icons/star';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Strikethrough from 'lucide-react-native/icons/strikethrough';
import TableOfContents from 'lucide-react-native/icons/table-of-contents';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import TextInitial from 'lucide-react-native/icons/text-initial';
import TextQuote from 'lucide-react-native/icons/text-quote';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Type from 'lucide-react-native/icons/type';
import Underline from 'lucide-react-native/icons/underline';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Upload from 'lucide-react-native/icons/upload';
import User from 'lucide-react-native/icons/user';
import UserCheck from 'lucide-react-native/icons/user-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { SquigglyIcon } from './SquigglyIcon';

export const icons = {
  add: Plus,
  addPage: FilePlus,
  alert: CircleAlert,
  arrow: MoveUpRight,
  arrowLeft: ArrowLeft,
  arrowRight: ArrowRight,
  audio: AudioLines,
  backup: Archive,
  bookmark: Bookmark,
  bookmarks: BookMarked,
  calendar: Calendar,
  camera: Camera,
  check: Check,
  checkCircle: CircleCheck,
  chevronDown: ChevronDown,
  chevronLeft: ChevronLeft,
  chevronRight: ChevronRight,
  chevronUp: ChevronUp,
  clean: BrushCleaning,
  clock: Clock,
  close: X,
  cloud: Cloud,
  cloudOff: CloudOff,
  copy: Copy,
  copyText: ClipboardType,
  cornell: PanelsLeftBottom,
  crop: Crop,
  cut: Scissors,
  disconnect: LogOut,
  dots: Grip,
  download: Download,
  dragHandle: GripVertical,
  duplicate: CopyPlus,
  edit: Pencil,
  eraser: Eraser,
  excerpt: TextQuote,
  externalLink: ExternalLink,
  extract: FileOutput,
  filter: Funnel,
  flag: Flag,
  folder: Folder,
  folderAdd: FolderPlus,
  grid: LayoutGrid,
  hand: Hand,
  headphones: Headphones,
  highlighter: Highlighter,
  image: Image,
  import: FileDown,
  indent: ListIndentIncrease,
  info: Info,
  insertSpace: BetweenHorizontalStart,
  lasso: Lasso,
  layers: Layers,
  library: LibraryBig,
  licence: Scale,
  link: Link,
  list: List,
  lock: Lock,
  mail: Mail,
  margin: PanelRight,
  merge: Combine,
  mic: Mic,
  micOff: MicOff,
  minus: Minus,
  moon: Moon,
  more: Ellipsis,
  moreVertical: EllipsisVertical,
  move: FolderInput,
  music: Music,
  nearby: Radio,
  newLine: CornerDownLeft,
  notebook: NotebookPen,
  notes: MessageSquareText,
  offline: WifiOff,
  outdent: ListIndentDecrease,
  outline: TableOfContents,
  pages: Files,
  palette: Palette,
  paper: Grid3x3,
  paste: ClipboardPaste,
  pause: Pause,
  pdf: FileText,
  pen: Pen,
  play: Play,
  printer: Printer,
  redo: Redo2,
  rename: TextCursorInput,
  reply: Reply,
  restore: ArchiveRestore,
  retry: RefreshCw,
  rotateLeft: RotateCcw,
  rotateRight: RotateCw,
  search: Search,
  selectAll: ListChecks,
  settings: Settings,
  share: Share,
  shrink: Shrink,
  sidePanel: PanelLeft,
  signature: Signature,
  sliders: SlidersHorizontal,
  sort: ArrowUpDown,
  splitView: Columns2,
  squiggly: SquigglyIcon,
  star: Star,
  stickyNote: StickyNote,
  stop: Square,
  storage: HardDrive,
  strikethrough: Strikethrough,
  swap: ArrowLeftRight,
  redact: EyeOff,
  tape: RectangleEllipsis,
  text: Type,
  textLarger: AArrowUp,
  textSmaller: AArrowDown,
  textView: TextInitial,
  trash: Trash,
  twoPages: BookOpen,
  underline: Underline,
  undo: Undo2,
  unlock: LockOpen,
  unresolved: MessageCircleQuestionMark,
  upload: Upload,
  user: User,
  userCheck: UserCheck,
  warning: TriangleAlert,
  zoomIn: ZoomIn,
};

export type IconName = keyof typeof icons;
