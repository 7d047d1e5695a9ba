export { ExpenseListScreen as default } from '@/components/expenses/ExpenseListScreen';
