<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light only" />
    <title>Reset your password</title>
  </head>
  <body style="margin: 0; background: #fbf8f1">
    <div
      style="
        max-width: 440px;
        margin: 0 auto;
        padding: 40px 24px;
        background: #fbf8f1;
        color: #1c1a17;
        font:
          18px/27px Lora,
          Georgia,
          serif;
        text-align: center;
      "
    >
      <div
        style="
          padding-bottom: 14px;
          border-bottom: 4px double #1c1a17;
          font-size: 38px;
          font-weight: 700;
          line-height: 44px;
        "
      >
        Homefold
      </div>
      <p
        style="
          margin: 32px 0 8px;
          color: #c2371f;
          font:
            600 13px/18px Jost,
            Arial,
            sans-serif;
          letter-spacing: 2px;
          text-transform: uppercase;
        "
      >
        Corrections desk
      </p>
      <h1 style="margin: 0 0 12px; font-size: 26px; line-height: 32px">Reset your password</h1>
      <p style="margin: 0">Type this code in the app to choose a new password.</p>
      <p
        style="
          margin: 28px 0;
          padding: 20px 0;
          border: 1px dashed #1c1a17;
          background: #ffffff;
          font:
            600 32px/40px Jost,
            Arial,
            sans-serif;
          letter-spacing: 6px;
        "
      >
        {{ .Token }}
      </p>
      <p style="margin: 0; color: #5e5a53; font-size: 16px; line-height: 24px">
        The code works once. If you did not ask for it, ignore this message and your password stays
        as it is.
      </p>
      <p
        style="
          margin: 32px 0 0;
          padding-top: 16px;
          border-top: 1px solid #ddd8ce;
          color: #5e5a53;
          font-size: 16px;
          font-style: italic;
        "
      >
        Your family’s week, on the front page.
      </p>
    </div>
  </body>
</html>
