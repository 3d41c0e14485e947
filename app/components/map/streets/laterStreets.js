export { StreetsCard } from './StreetsCard';
