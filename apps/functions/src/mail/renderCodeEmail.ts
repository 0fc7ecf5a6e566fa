import type { CodePurpose, Language } from "@two-skies/core";
import type { EmailContent } from "./sendEmail";
import { TRANSLATIONS } from "./translations";

type CodeEmailOptions = { code: string; purpose: CodePurpose; language: Language };

/**
 * The subject omits the code, because a lock screen shows subjects. The HTML has tables and inline styles for mail
 * clients, and no images, so that opening it makes no request.
 */
export function renderCodeEmail({ code, purpose, language }: CodeEmailOptions): EmailContent {
  const { expiryNotice } = TRANSLATIONS[language];
  const { subject, heading, instruction, unrequestedNotice } = TRANSLATIONS[language][purpose];

  const text = [heading, instruction, code, expiryNotice, unrequestedNotice, "Two Skies"].join("\n\n");
  const html = `<!doctype html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="format-detection" content="telephone=no">
  <title>${subject}</title>
</head>
<body style="margin:0;padding:24px 12px;background:#F1EDE2">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
    style="max-width:480px;text-align:center;font-family:Nunito,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
    <tr>
      <td style="padding:28px 16px;background:#192038;border-radius:24px 24px 0 0">
        <table role="presentation" align="center" cellpadding="0" cellspacing="0">
          <tr>
            <td>
              <div style="padding:2px;border:3px dotted #F58A1F;border-radius:50%">
                <div style="width:24px;height:24px;background:#FFCB3D;border-radius:50%"></div>
              </div>
            </td>
            <td style="padding:0 14px;color:#F8F3E6;font-size:26px;font-weight:700">Two Skies</td>
            <td>
              <div style="width:32px;height:32px;background:#A9A2FF;border-radius:50%">
                <div style="width:24px;height:24px;margin-left:10px;background:#192038;border-radius:50%"></div>
              </div>
            </td>
          </tr>
        </table>
      </td>
    </tr>
    <tr>
      <td style="padding:32px 24px;background:#FFFDF8;color:#262A4D;border-radius:0 0 24px 24px">
        <h1 style="margin:0 0 12px;font-size:24px;line-height:30px">${heading}</h1>
        <p style="margin:0;font-size:16px;line-height:24px">${instruction}</p>
        <p style="margin:24px 0;padding:18px 0 18px 8px;background:#FFE9AD;border-radius:16px;font-size:36px;
          line-height:44px;font-weight:700;letter-spacing:8px">${code}</p>
        <p style="margin:0;font-size:16px;line-height:24px">${expiryNotice}</p>
      </td>
    </tr>
    <tr>
      <td style="padding:20px 24px;color:#565B7A;font-size:14px;line-height:20px">${unrequestedNotice}</td>
    </tr>
  </table>
</body>
</html>`;

  return { subject, text, html };
}
