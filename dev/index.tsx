import { registerApp } from '@/shell/registerApp';

import { FakeCameraView } from './components/FakeCameraView';
import { NavigationBar } from './components/NavigationBar';
import { SimulatorPage } from './components/SimulatorPage';
import { routeSockets } from './routeSockets';
import { Simulator, type SimulatorOptions } from './simulator';

declare global {
  /** Browser tests set `simulatorOptions` before the page loads, and then operate `simulator`. */
  interface Window {
    simulatorOptions?: SimulatorOptions;
    simulator: Simulator;
  }
}

// A reload keeps the files and faults, so it acts as a relaunch of the app.
const STORAGE_KEY = 'phone-motion-tracker-simulator';
const savedOptions = localStorage.getItem(STORAGE_KEY);
const simulator = new Simulator(savedOptions ? JSON.parse(savedOptions) : window.simulatorOptions);
addEventListener('pagehide', () => localStorage.setItem(STORAGE_KEY, JSON.stringify(simulator.getOptions())));
window.simulator = simulator;

registerApp(
  {
    ...simulator.services,
    sockets: routeSockets(simulator.services.sockets, (address) => simulator.moveAddon(address)),
    CameraView: ({ style }) => <FakeCameraView style={style} renderJpegBase64={simulator.renderCameraImage} />,
  },
  ({ children }) => <SimulatorPage simulator={simulator}>{children}</SimulatorPage>,
  (props) => <NavigationBar {...props} simulator={simulator} />,
);
