export const scams = {
  money:
    'Cuidado: pedir dinero o una señal es una estafa habitual. No pagues nunca antes de ver al gato en persona.',
  code: 'Cuidado: pedir un código de verificación es una estafa habitual. No compartas nunca un código que hayas recibido.',
}
