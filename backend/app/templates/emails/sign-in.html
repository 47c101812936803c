<!doctype html>
<html lang="{{language}}" dir="{{direction}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width" />
    <title>{{heading}}</title>
  </head>
  <body style="margin: 0; padding: 28px 16px; background: #f6f2e8; font-family: sans-serif">
    <table
      role="presentation"
      align="center"
      cellspacing="0"
      style="width: 100%; max-width: 440px; text-align: center; color: #1b2e25"
    >
      <tr>
        <td
          style="
            padding: 24px;
            border-radius: 24px 24px 0 0;
            background: #1d4a38;
            color: #f8dd85;
            font:
              bold 26px Georgia,
              serif;
          "
        >
          Campfern
        </td>
      </tr>
      <tr>
        <td style="padding: 28px; border-radius: 0 0 24px 24px; background: #ffffff">
          <h1
            style="
              margin: 0;
              font:
                bold 22px Georgia,
                serif;
            "
          >
            {{heading}}
          </h1>
          <p
            dir="ltr"
            style="
              margin: 20px 0;
              padding: 16px;
              border-radius: 16px;
              background: #fbf1cd;
              font-size: 34px;
              font-weight: bold;
              letter-spacing: 6px;
            "
          >
            {{code}}
          </p>
          <p style="line-height: 1.5">{{instruction}}</p>
          <p style="margin: 0; color: #55645b; font-size: 14px; line-height: 1.5">{{notYou}}</p>
        </td>
      </tr>
    </table>
  </body>
</html>
