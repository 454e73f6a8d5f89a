// Metro takes the package's browser build, and Jest would take its Node build.
jest.mock('tus-js-client', () => jest.requireActual('tus-js-client/lib.es5/browser'))
