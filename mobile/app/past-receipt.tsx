export { PastReceiptScreen as default } from '@/screens/receipt/past-receipt-screen';
