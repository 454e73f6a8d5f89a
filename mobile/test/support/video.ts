/** Every player that has not been released, oldest first. */
export const players = []

export class VideoPlayer extends globalThis.expo.SharedObject {
  playing = false
  muted = false
  currentTime = 0

  constructor(source) {
    super()
    this.source = source
    players.push(this)
  }
  play() {
    this.playing = true
  }
  pause() {
    this.playing = false
  }
  release() {
    players.splice(players.indexOf(this), 1)
  }
  finish(seconds) {
    Object.assign(this, { currentTime: seconds, playing: false })
    this.emit('playToEnd')
  }
}
