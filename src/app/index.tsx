export { ConnectionsScreen as default } from '@/screens/connections/ConnectionsScreen';
