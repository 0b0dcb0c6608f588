export { PreflightScreen as default } from '@/screens/preflight/PreflightScreen';
