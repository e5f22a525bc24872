<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{.Heading}}</title>
  </head>
  <body style="margin: 0; padding: 32px 16px; background: #f8fafc; color: #0f172a; font: 16px/1.5 system-ui, Helvetica, Arial, sans-serif">
    <div style="max-width: 480px; margin: 0 auto; overflow-wrap: anywhere">
      <p style="margin: 0 0 16px; font-size: 22px; font-weight: 800">Daymark<span style="color: #ff8a00">.</span></p>
      <div style="padding: 24px; border: 1px solid #e3e3e5; border-radius: 20px; background: #ffffff">
        <h1 style="margin: 0; font-size: 22px; line-height: 1.25">{{.Heading}}</h1>
        <p style="margin: 8px 0 20px; color: #55647a">{{.Introduction}}</p>
        {{with .Details}}
        <table style="width: 100%; border-collapse: collapse; font-size: 15px">
          {{range .}}
          <tr style="border-top: 1px solid #e3e3e5; vertical-align: top">
            <th scope="row" style="padding: 10px 16px 10px 0; color: #55647a; font-weight: 400; text-align: left; white-space: nowrap">{{.Label}}</th>
            <td style="padding: 10px 0; font-weight: 600; text-align: right">{{.Value}}</td>
          </tr>
          {{end}}
        </table>
        {{end}}
        {{if .ActionURL}}
        <a href="{{.ActionURL}}" style="display: block; padding: 13px; border-radius: 12px; background: #0073e6; color: #ffffff; font-weight: 600; text-align: center; text-decoration: none">{{.ActionLabel}}</a>
        {{end}}
      </div>
      <p style="margin: 16px 0 0; color: #55647a; font-size: 14px">{{.Footer}}</p>
    </div>
  </body>
</html>
