<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="robots" content="noindex">
  <title>Sign in to Framewalk</title>
  <style>
    :root { --background: #eef2f0; --surface: #fff; --text: #18211d; --secondary: #5b6660; --primary: #087f57; --on-primary: #fff; --soft: #e3f3ea; }
    @media (prefers-color-scheme: dark) {
      :root { --background: #121618; --surface: #1c2225; --text: #eef1f0; --secondary: #a3aca8; --primary: #3ecf97; --on-primary: #06251a; --soft: #163528; }
    }
    * { box-sizing: border-box; }
    body { display: grid; place-items: center; min-height: 100dvh; margin: 0; padding: 16px; background: var(--background); color: var(--text); font: 1rem/1.5 system-ui, sans-serif; }
    main { max-width: 26rem; padding: 36px 28px 28px; border-radius: 28px; background: var(--surface); text-align: center; }
    h1 { margin: 16px 0 8px; font-size: 1.65rem; line-height: 1.2; letter-spacing: -0.02em; }
    p { margin: 0; color: var(--secondary); }
    a { display: block; margin: 24px 0 20px; padding: 15px; border-radius: 28px; background: var(--primary); color: var(--on-primary); font-weight: 700; text-decoration: none; }
    a:active { opacity: 0.8; }
    .note { font-size: 0.85rem; }
  </style>
</head>
<body>
  <main>
    <svg width="96" height="96" viewBox="0 0 96 96" fill="none" aria-hidden="true">
      <rect width="96" height="96" rx="28" fill="var(--soft)"/>
      <path d="M22 36v-8a6 6 0 0 1 6-6h8m24 0h8a6 6 0 0 1 6 6v8m0 24v8a6 6 0 0 1-6 6h-8m-24 0h-8a6 6 0 0 1-6-6v-8" stroke="var(--primary)" stroke-width="4" stroke-linecap="round"/>
      <path d="M48 65s-13-10.5-13-21a13 13 0 0 1 26 0c0 10.5-13 21-13 21Z" fill="var(--primary)"/>
      <circle cx="48" cy="44" r="5" fill="#f2b632"/>
    </svg>
    <h1>One tap to sign in</h1>
    <p>Finish signing in inside the Framewalk app.</p>
    <a href="{{ app_url }}">Open Framewalk</a>
    <p class="note">On a computer? Open the same email on your phone. Viewing this page doesn't use up the link.</p>
  </main>
</body>
</html>
