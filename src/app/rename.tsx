export { RenameScreen as default } from '@/screens/rename/RenameScreen';
