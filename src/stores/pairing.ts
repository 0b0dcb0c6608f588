export { parsePairingParameters, type PairingRequest } from '@/link/pairingLink';
