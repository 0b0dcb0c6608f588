import { createDeviceServices } from '@/device/createDeviceServices';
import { registerApp } from '@/shell/registerApp';

registerApp(createDeviceServices());
