<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Reset your password · Daymark</title>
    <style nonce="{{.StyleNonce}}">
      :root {
        color-scheme: light dark;
        --background: #f8fafc;
        --header: #ffddb0;
        --surface: #ffffff;
        --border: #e3e3e5;
        --text: #0f172a;
        --text-secondary: #55647a;
        --danger: #b3261e;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #0c0c1b;
          --header: #3a2208;
          --surface: #171730;
          --border: #2a2a48;
          --text: #f1f5f9;
          --text-secondary: #a8b3c5;
          --danger: #ff9d94;
        }
      }
      * { box-sizing: border-box; }
      body {
        margin: 0;
        padding: 56px 20px;
        background: linear-gradient(var(--header), var(--background) 320px) no-repeat var(--background);
        color: var(--text);
        font: 1rem/1.5 system-ui, sans-serif;
        overflow-wrap: anywhere;
      }
      header, main { max-width: 420px; margin: 0 auto; }
      header { margin-bottom: 24px; font-size: 1.5rem; font-weight: 800; letter-spacing: -0.02em; }
      header span { color: #ff8a00; }
      main { padding: 24px; border: 1px solid var(--border); border-radius: 20px; background: var(--surface); }
      h1 { margin: 0; font-size: 1.375rem; line-height: 1.25; }
      p { margin: 8px 0 0; color: var(--text-secondary); }
      strong { color: var(--text); font-weight: 600; }
      label { display: block; margin: 24px 0 6px; font-weight: 600; }
      input, button { width: 100%; min-height: 50px; padding: 0 14px; border-radius: 12px; font: inherit; }
      input { border: 1px solid var(--text-secondary); background: transparent; color: inherit; }
      input[aria-invalid='true'] { border: 2px solid var(--danger); }
      button { margin-top: 24px; border: 0; background: #0073e6; color: #ffffff; font-weight: 600; cursor: pointer; }
      button:hover, button:active { background: #005bb8; }
      :focus-visible { outline: 2px solid #0073e6; outline-offset: 2px; }
      #hint { font-size: 0.875rem; }
      #hint[role='alert'] { color: var(--danger); }
    </style>
  </head>
  <body>
    <header>Daymark<span aria-hidden="true">.</span></header>
    <main>
      {{if .IsComplete}}
      <h1>Password changed</h1>
      <p>Open Daymark and sign in with your new password. You’ve been signed out on all your devices.</p>
      {{else if .IsExpired}}
      <h1>This link has expired</h1>
      <p>A reset link works once, for one hour. To get a new one, open Daymark and tap <strong>Forgot password</strong>.</p>
      {{else}}
      <h1>Choose a new password</h1>
      <p>{{with .Email}}For <strong>{{.}}</strong>. {{end}}You’ll be signed out on all your devices.</p>
      <form method="post" action="reset">
        <input type="hidden" name="code" value="{{.Code}}" />
        <input type="email" autocomplete="username" value="{{.Email}}" hidden readonly />
        <label for="password">New password</label>
        <input id="password" name="password" type="password" autocomplete="new-password" minlength="8" required autofocus
          aria-describedby="hint" aria-invalid="{{ne .ErrorCode ``}}" />
        {{if not .ErrorCode}}
        <p id="hint">At least 8 characters.</p>
        {{else}}
        <p id="hint" role="alert">
          {{if eq .ErrorCode "required" "too_short"}}Use at least 8 characters.
          {{else if eq .ErrorCode "too_long"}}That password is too long. Use up to 72 characters, or fewer with accents or emoji.
          {{else if eq .ErrorCode "rate_limited"}}Too many tries. Wait a minute, then try again.
          {{else}}Something went wrong on our side. Please try again.{{end}}
        </p>
        {{end}}
        <button type="submit">Save password</button>
      </form>
      {{end}}
    </main>
  </body>
</html>
