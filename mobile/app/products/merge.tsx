export { MergeScreen as default } from '@/screens/products/merge-screen';
