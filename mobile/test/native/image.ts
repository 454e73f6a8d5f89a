import { Image } from 'expo-image'

Object.assign(Image, { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() })
