import { line, oval, placed, shape } from './shapes'

const window =
  shape('M0 0h270v320H0Z', '#FFF') +
  shape('M16 16h238v288H16Z', '#BFE3F5') +
  oval(195, 80, 36, 36, '#FFD580') +
  shape('M16 304V250q70-60 130-10 50-36 108-6v70Z', '#9CCB9A') +
  line('M135 8v304M8 160h254M-12 322h294', '#FFF', 14)

const plant =
  [-48, -22, 4, 28, 52]
    .map((angle, index) =>
      placed(
        `translate(0 -105) rotate(${angle})`,
        oval(0, -125, 30, 125, index % 2 ? '#4E9668' : '#6DB383')
      )
    )
    .join('') + shape('M-68-125H68L50 0H-50Z', '#D9785A')

const picture =
  shape('M0 0h200v160H0Z', '#8A6A4F') +
  shape('M12 12h176v136H12Z', '#FFF6E6') +
  oval(88, 80, 48, 28, '#6FA8C9') +
  shape('M125 80l38-28v56Z', '#6FA8C9')

const yarn =
  line('M0 40q-90 40-150 0', '#E85D75', 6) +
  oval(0, 0, 46, 46, '#E85D75') +
  line('M-34-24q40 4 66 48M-42 2q30 6 48 38M-10-42q36 12 52 50', '#F8A9B7', 5)

const lamp = line('M0 0V-430M-55 0H55', '#5F6673', 12) + shape('M-55-540H55l40 125H-95Z', '#FFE7A8')

const room = (wall: string, floor: string, rug: string, ...furniture: string[]) =>
  shape('M0 0H1200V900H0Z', wall) +
  shape('M0 660H1200V900H0Z', floor) +
  shape('M0 640H1200v22H0Z', '#FFFFFFB3') +
  oval(600, 780, 420, 72, rug) +
  furniture.join('')

const at = (x: number, y: number, part: string) => placed(`translate(${x} ${y})`, part)

/** Backgrounds of 1200 by 900. */
export const rooms = [
  room('#FFE2B8', '#D8A878', '#F08A74', at(90, 130, window), at(1040, 730, plant)),
  room('#CFE5DD', '#C9A27E', '#FFF3DC', at(880, 150, picture), at(160, 720, lamp)),
  room('#F9D2CB', '#B98C6B', '#8FBFB0', at(850, 120, window), at(190, 810, yarn)),
  room('#C9DDF0', '#E0BE94', '#FFD580', at(150, 730, plant), at(900, 170, picture)),
  room('#DDD3EE', '#C7A07C', '#F7B9A8', at(1050, 720, lamp), at(80, 140, window)),
  room('#DCE8BF', '#CFA57A', '#7FA9CC', at(120, 170, picture), at(1060, 810, yarn)),
  room('#A9CFCB', '#DDB88C', '#F6E3B4', at(140, 730, plant), at(860, 130, window)),
]
