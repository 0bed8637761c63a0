/* Every size is a share of the sheet's width, so a phone shows just what will print. */
.paper {
  container-type: inline-size;
  padding: 4%;
  border: 1px solid var(--hairline);
  background: white;
}
.printing [hidden] {
  display: none;
}

/* Printers leave out backgrounds, so it is all ink on white. */
.poster {
  --banner: #b93a26;
  display: flex;
  height: 134cqw;
  flex-direction: column;
  gap: 2cqw;
  color: #1f2933;
  font-size: 2.7cqw;
  line-height: 1.3;
  text-wrap: balance;
}
.poster.missing {
  --banner: #b91c1c;
}
.poster h1 {
  color: var(--banner);
  font-size: 12.5cqw;
  font-weight: 900;
  line-height: 1;
  text-align: center;
  text-transform: uppercase;
  white-space: nowrap;
}
.poster h1.long {
  font-size: 9.4cqw;
}
/* It takes the room that the words leave, and is never cropped: a tail can be the giveaway. */
.photo {
  width: 100%;
  min-height: 0;
  flex: 1 1 0;
  object-fit: contain;
}

.about {
  display: grid;
  gap: 0.8cqw;
  text-align: center;
}
.about h2 {
  font-size: 7cqw;
  font-weight: 800;
  line-height: 1.05;
}
.area {
  font-size: 3.5cqw;
  font-weight: 700;
}
.traits {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 3cqw;
}
.story {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 4;
}

.contact {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 27cqw;
  align-items: center;
  padding: 1cqw 1cqw 1cqw 3cqw;
  border: 0.6cqw solid var(--banner);
  border-radius: 2.5cqw;
}
.plea {
  color: var(--banner);
  font-size: 5cqw;
  font-weight: 800;
}
.phone {
  font-size: 6cqw;
  font-weight: 800;
}
.address {
  display: flex;
  align-items: center;
  gap: 1cqw;
  margin-top: 1cqw;
  font-size: 1.6cqw;
}
.address img {
  width: 3.5cqw;
}
.qr svg {
  display: block;
}

@page {
  margin: 12mm;
}
@media print {
  body {
    background: none;
  }
  .site-header,
  .site-footer,
  .printing {
    display: none;
  }
  main.column {
    display: block;
    max-width: none;
    padding: 0;
  }
  /* As wide as A4 allows, which makes it no taller than Letter allows. */
  .paper {
    max-width: 186mm;
    margin-inline: auto;
    padding: 0;
    border: 0;
    break-inside: avoid;
  }
}
