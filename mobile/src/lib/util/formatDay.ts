/** Making a formatter is slow on Hermes, so each is made once, when first needed. */
function formatter(options: Intl.DateTimeFormatOptions): (timestamp: string) => string {
  let format: Intl.DateTimeFormat | undefined
  return (timestamp) => {
    format ??= new Intl.DateTimeFormat(undefined, options)
    return format.format(new Date(timestamp))
  }
}

export const formatDay = formatter({ day: 'numeric', month: 'short', year: 'numeric' })
export const formatDayOfMonth = formatter({ day: 'numeric', month: 'short' })
export const formatMonth = formatter({ month: 'long', year: 'numeric' })
