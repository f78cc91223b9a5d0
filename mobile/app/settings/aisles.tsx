export { AisleOrderScreen as default } from '@/screens/settings/aisle-order-screen';
