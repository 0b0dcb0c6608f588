export { DetectScreen as default } from '@/screens/detect/DetectScreen';
