import type { LucideIcon } from 'lucide-react-native';
import AppWindowMac from 'lucide-react-native/icons/app-window-mac';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Cable from 'lucide-react-native/icons/cable';
import Camera from 'lucide-react-native/icons/camera';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Gauge from 'lucide-react-native/icons/gauge';
import GlobeLock from 'lucide-react-native/icons/globe-lock';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Monitor from 'lucide-react-native/icons/monitor';
import Network from 'lucide-react-native/icons/network';
import Play from 'lucide-react-native/icons/play';
import Puzzle from 'lucide-react-native/icons/puzzle';
import QrCode from 'lucide-react-native/icons/qr-code';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Video from 'lucide-react-native/icons/video';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';

interface HelpSection {
  title: string;
  entries: { icon: LucideIcon; title: string; detail: string }[];
}

const SETUP_SECTIONS: HelpSection[] = [
  {
    title: 'Set up the add-on',
    entries: [
      {
        icon: Puzzle,
        title: '1. Install',
        detail:
          'In Blender, open Edit › Preferences › Add-ons, choose Install from Disk and pick phone_motion_tracker.zip.',
      },
      {
        icon: Play,
        title: '2. Start',
        detail: 'In the 3D Viewport, press N, open the Phone Camera tab and press Start Server.',
      },
      {
        icon: QrCode,
        title: '3. Pair',
        detail:
          'Scan the panel’s code with the iPhone’s Camera app. Or tap Detect in this app, then press Allow in Blender.',
      },
      {
        icon: Video,
        title: '4. Shoot',
        detail:
          'Tap Continue in Preflight, and the scene camera follows the phone. Each recording becomes a take with its own keyframes.',
      },
    ],
  },
  {
    title: 'Requirements',
    entries: [
      { icon: Monitor, title: 'Blender 4.2 or later', detail: 'With the free Phone Motion Tracker add-on.' },
      { icon: Smartphone, title: 'An iPhone with ARKit', detail: 'A LiDAR depth sensor is recommended, not required.' },
      {
        icon: Wifi,
        title: 'One Wi-Fi network',
        detail: 'Shared by the phone and the computer. No internet is needed.',
      },
    ],
  },
];

const TROUBLESHOOTING_SECTIONS: HelpSection[] = [
  {
    title: 'If it won’t connect',
    entries: [
      {
        icon: BrickWall,
        title: 'Firewall',
        detail:
          'Let Blender accept incoming connections. By default it uses UDP port 9000 and TCP port 9001. On Windows, set the network to Private.',
      },
      { icon: GlobeLock, title: 'VPN', detail: 'Turn it off on both devices, or let it allow local traffic.' },
      {
        icon: WifiOff,
        title: 'Guest Wi-Fi',
        detail: 'Guest, hotel and campus networks often keep devices apart. Use a private network or a hotspot.',
      },
      {
        icon: RadioTower,
        title: 'Hotspot',
        detail:
          'Turn on Personal Hotspot, join it from the computer, then scan the code again or enter the new address.',
      },
      {
        icon: Cable,
        title: 'USB cable',
        detail: 'Unplug the phone from the computer. A cable can hide the phone’s Wi-Fi address from Detect.',
      },
      {
        icon: Network,
        title: 'Local Network access',
        detail: 'Turn it on for this app in Settings › Privacy & Security › Local Network.',
      },
    ],
  },
  {
    title: 'While you shoot',
    entries: [
      {
        icon: Lightbulb,
        title: 'Tracking is limited',
        detail: 'Add light, uncover the rear camera and point it at something with detail rather than a blank wall.',
      },
      {
        icon: EyeOff,
        title: 'No picture from Blender',
        detail: 'Keep a 3D Viewport open, and set the computer’s transport to Auto or WebSocket.',
      },
      {
        icon: Gauge,
        title: 'The picture stutters',
        detail: 'Use 5 GHz Wi-Fi, lower the preview quality in Settings, or switch the viewport to Solid shading.',
      },
      {
        icon: AppWindowMac,
        title: 'Blender lags on a Mac',
        detail: 'Keep its window visible. macOS slows down apps that are hidden.',
      },
    ],
  },
];

const PRIVACY_SECTIONS: HelpSection[] = [
  {
    title: 'Your data',
    entries: [
      {
        icon: ShieldCheck,
        title: 'Nothing is collected',
        detail:
          'There are no accounts and no analytics. The app talks only to Blender on your network, and what it saves stays on this phone, outside iCloud Backup.',
      },
      {
        icon: Camera,
        title: 'Camera and location',
        detail:
          'The camera only measures motion and distance; its picture is never saved or sent. iOS asks for your location only to show the Wi-Fi name.',
      },
      {
        icon: LockOpen,
        title: 'Use a network you trust',
        detail: 'Motion and Blender’s preview cross your network without encryption.',
      },
    ],
  },
];

export const HELP_TOPICS = [
  { value: 'setup', label: 'Setup', sections: SETUP_SECTIONS },
  { value: 'troubleshooting', label: 'Troubleshooting', sections: TROUBLESHOOTING_SECTIONS },
  { value: 'privacy', label: 'Privacy', sections: PRIVACY_SECTIONS },
] as const;
