import Camera from 'lucide-react-native/icons/camera';
import Droplets from 'lucide-react-native/icons/droplets';
import Flag from 'lucide-react-native/icons/flag';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import HardHat from 'lucide-react-native/icons/hard-hat';
import SearchCheck from 'lucide-react-native/icons/search-check';

export const SEGMENT_ICONS = {
  safety: HardHat,
  steps: Camera,
  chemicals: FlaskConical,
  water: Droplets,
  inspection: SearchCheck,
  finish: Flag,
};

export const SEGMENTS = Object.keys(SEGMENT_ICONS);
