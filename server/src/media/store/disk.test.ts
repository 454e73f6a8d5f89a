import { storeSuite } from '../../../test/store-suite'

storeSuite(() => ({}))
