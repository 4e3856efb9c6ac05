export { createSharedPet } from './circle';
