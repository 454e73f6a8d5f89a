export const MIN_AGE = 13

/**
 * Both dates are calendar dates, YYYY-MM-DD. In a common year, someone born on
 * 29 February has their birthday on 1 March.
 */
export function isOldEnough(birthDate: string, today: string): boolean {
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4))
  const hadBirthday = today.slice(5) >= birthDate.slice(5)
  return (hadBirthday ? years : years - 1) >= MIN_AGE
}
