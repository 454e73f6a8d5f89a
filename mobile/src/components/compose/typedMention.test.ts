import { typedMention } from './typedMention'

test.each([
  ['', '@', { query: '', without: '' }],
  ['Lunch with @B', 'Lunch with @Bo', { query: 'bo', without: 'Lunch with ' }],
  ['🌅@bob', '🌅@bo', { query: 'bo', without: '🌅' }],
  ['Hi @, look', 'Hi @a, look', { query: 'a', without: 'Hi , look' }],
  ['me@hom', 'me@home', null],
  ['Hi @bob', 'Hi @bob ', null],
  ['H @bob', 'Hi @bob', null],
])('from %j to %j', (before, after, expected) => {
  expect(typedMention(before, after)).toEqual(expected)
})
