import './src/background'
import 'expo-router/entry'
