import sharp from 'sharp'

/** The mean distance between each pixel's strongest and weakest channel, in a picture's top third. */
async function colourfulness(picture) {
  const pixels = await sharp(picture)
    .resize(60, 60, { fit: 'fill' })
    .removeAlpha()
    .raw()
    .toBuffer()
  let sum = 0
  for (let at = 0; at < pixels.length / 3; at += 3) {
    const rgb = pixels.subarray(at, at + 3)
    sum += Math.max(...rgb) - Math.min(...rgb)
  }
  return sum
}

/** How much of a photo's colour its card shows, read from the screen's pixels. */
export async function colourShare(card, photo) {
  const clip = await card.getByTestId('media').boundingBox()
  const shot = await card.page().screenshot({ clip })
  return (await colourfulness(shot)) / (await colourfulness(photo))
}

/** A thumb that lands on something and moves at once, however slowly the events are sent. */
export async function swipeFrom(target, dy) {
  const input = await target.page().context().newCDPSession(target.page())
  const { x, y, width, height } = await target.boundingBox()
  const start = Date.now() / 1000
  const send = (type, ms, share) =>
    input.send('Input.dispatchTouchEvent', {
      type,
      timestamp: start + ms / 1000,
      touchPoints:
        type === 'touchEnd' ? [] : [{ x: x + width / 2, y: y + height / 2 + dy * share }],
    })
  await send('touchStart', 0, 0)
  for (let step = 1; step <= 6; step++) await send('touchMove', step * 16, step / 6)
  // It rests before it lifts, so the list does not coast.
  await send('touchEnd', 400, 1)
}

/** A touch whose one move and release arrive together, as a busy phone delivers them. */
export async function jerkFrom(target, dx, dy, whileHeld = async () => {}) {
  const input = await target.page().context().newCDPSession(target.page())
  const box = await target.boundingBox()
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2]
  const send = (type, ...touchPoints) =>
    input.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp: Date.now() / 1000,
    })
  const landing = send('touchStart', { x, y })
  await whileHeld()
  await Promise.all([
    landing,
    send('touchMove', { x: x + dx, y: y + dy }),
    send('touchEnd'),
  ])
}
