export { PriceBookScreen as default } from '@/screens/products/price-book-screen';
