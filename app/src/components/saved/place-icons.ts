import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';

export const PLACE_ICONS = { home: House, work: Briefcase, custom: MapPin };
