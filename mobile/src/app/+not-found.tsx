export { DeadEnd as default } from '@/components/shell/DeadEnd'
