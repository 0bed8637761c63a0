/* Written by tools/brand from the app's theme. */
:root {
  --page: #fff9f0;
  --card: #ffffff;
  --tint: #fff2e1;
  --track: #f5eada;
  --raised: #ffffff;
  --primary: #ff715b;
  --on-primary: #1f2933;
  --link: #b93a26;
  --highlight: #ffd580;
  --on-highlight: #1f2933;
  --ink: #1f2933;
  --muted: #5f6673;
  --hairline: #e5e5e5;
  --outline: #8c8479;
  --success: #147a3a;
  --warning: #a14a08;
  --danger: #b91c1c;
  --info: #0369a1;
  --scrim: #000000;
  --on-scrim: #ffffff;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    --page: #0d1117;
    --card: #161b22;
    --tint: #21262d;
    --track: #21262d;
    --raised: #3a414a;
    --primary: #e89d5c;
    --on-primary: #0d1117;
    --link: #e89d5c;
    --highlight: #ffd580;
    --on-highlight: #1f2933;
    --ink: #f0f6fc;
    --muted: #9ba4ae;
    --hairline: #30363d;
    --outline: #6e7681;
    --success: #3fb950;
    --warning: #d29922;
    --danger: #f85149;
    --info: #58a6ff;
    --scrim: #000000;
    --on-scrim: #ffffff;
  }
}
