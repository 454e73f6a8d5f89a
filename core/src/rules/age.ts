export const MIN_AGE = 13
export const ADULT_AGE = 18

/**
 * Both dates are calendar dates, YYYY-MM-DD. In a common year, someone born on
 * 29 February has their birthday on 1 March.
 */
function ageOn(birthDate: string, today: string): number {
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4))
  const hadBirthday = today.slice(5) >= birthDate.slice(5)
  return hadBirthday ? years : years - 1
}

export function isOldEnough(birthDate: string, today: string): boolean {
  return ageOn(birthDate, today) >= MIN_AGE
}

export function isAdult(birthDate: string, today: string): boolean {
  return ageOn(birthDate, today) >= ADULT_AGE
}
