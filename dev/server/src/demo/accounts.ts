const account = (login: string, displayName: string, city: string, isModerator = false) => ({
  email: `${login}@whiskerhood.test`,
  displayName,
  city,
  isModerator,
})

/** The invented people of the demo town. */
export const demoAccounts = {
  maya: account('maya', 'Maya O.', 'Bristol'),
  tom: account('tom', 'Tom R.', 'Bath'),
  priya: account('priya', 'Priya S.', 'Bristol'),
  lucia: account('lucia', 'Lucía Fernández', 'Bristol'),
  kwame: account('kwame', 'Kwame A.', 'Keynsham'),
  hana: account('hana', 'Hana Ito', 'Portishead'),
  ruth: account('ruth', 'Ruth Bell', 'Bristol', true),
}

export type Resident = keyof typeof demoAccounts
