import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Building from 'lucide-react-native/icons/building';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Fan from 'lucide-react-native/icons/fan';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HardHat from 'lucide-react-native/icons/hard-hat';

/** The icon of each record type. */
export const RECORD_ICONS = {
  client: Briefcase,
  property: Building,
  tank: Cylinder,
  worker: HardHat,
  training: GraduationCap,
  equipment: Fan,
  inspection: ClipboardCheck,
  chemical: FlaskConical,
  registration: BadgeCheck,
};
