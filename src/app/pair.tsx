export { PairScreen as default } from '@/screens/pair/PairScreen';
