<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Sign in to Framewalk</title>
</head>
{# Mail clients drop style sheets and most layout rules, hence tables and inline styles. #}
<body style="margin:0;background:#eef2f0;color:#18211d;font-family:-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
    <tr><td align="center" style="padding:32px 16px">
      <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:460px">
        <tr><td style="background:#087f57;border-radius:24px 24px 0 0;padding:28px 32px">
          <div style="color:#ffffff;font-size:26px;font-weight:800;letter-spacing:-0.5px">Framewalk</div>
          <div style="color:#e3f3ea;font-size:15px;padding-top:4px">Walk there. Frame it. Fill your album.</div>
        </td></tr>
        <tr><td style="background:#ffffff;border-radius:0 0 24px 24px;padding:32px">
          <h1 style="margin:0 0 8px;font-size:24px;letter-spacing:-0.4px">Your sign-in link</h1>
          <p style="margin:0 0 24px;color:#5b6660;font-size:16px;line-height:24px">Open it on the phone where Framewalk is installed. It works once and expires in {{ lifetime_minutes }} minutes.</p>
          <a href="{{ url }}" style="display:block;background:#087f57;color:#ffffff;border-radius:28px;padding:16px;font-size:17px;font-weight:700;text-align:center;text-decoration:none">Sign in to Framewalk</a>
          <p style="margin:24px 0 0;color:#5b6660;font-size:13px;line-height:20px">Button not working? Copy this address into your phone's browser:<br><a href="{{ url }}" style="color:#0a6f4d;word-break:break-all">{{ url }}</a></p>
        </td></tr>
        <tr><td style="padding:20px 32px;color:#5b6660;font-size:13px;line-height:20px;text-align:center">Didn't ask for it? You can ignore this email. Nobody can sign in with it unless you share the link.</td></tr>
      </table>
    </td></tr>
  </table>
</body>
</html>
