export const scams = {
  money:
    'Take care: asking for money or a deposit is a common scam. Never pay before you have seen the cat in person.',
  code: 'Take care: asking for a verification code is a common scam. Never share a code that was sent to you.',
}
