export { allowSound } from './videoPool'
