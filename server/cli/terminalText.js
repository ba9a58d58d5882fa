/** Joins `lines` without their control characters, so that stored text cannot send escape sequences to a terminal. */
export function joinTerminalLines(lines) {
  return lines.map((line) => line.replace(/\p{Control}+/gu, ' ')).join('\n');
}
