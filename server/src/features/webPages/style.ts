/** The app's colours and measures. The pages load nothing else, so the type is the system's. */
export const PAGE_STYLE = `
*{box-sizing:border-box}
body{margin:0;color:#1A1A1A;background:#fff;font:1rem/1.7 "Noto Sans",system-ui,sans-serif;overflow-wrap:anywhere}
header{padding:14px 18px;background:#FFF8DE;color:#3F5BC4;font-size:1.25rem;font-weight:700;text-align:center}
main,footer{max-width:40rem;margin:0 auto;padding:18px}
h1{margin:12px 0;font-size:1.75rem;line-height:1.35}
h2{margin:0;font-size:1.0625rem}
p,ul{margin:8px 0}
ul{padding-left:20px}
section{margin:16px 0;padding:16px 16px 8px;border:1px solid #F0F0F0;border-radius:18px;background:#F7F7F7}
a{color:#3F5BC4;font-weight:500}
label{display:block;margin:16px 0 6px;font-weight:700}
label.tick{display:flex;gap:12px;min-height:44px;font-weight:400}
input,button{font:inherit}
input{width:100%;min-height:54px;padding:0 16px;border:1px solid #8A8A8A;border-radius:12px}
input[type=checkbox]{flex:none;width:24px;height:24px;min-height:0;margin:2px 0;accent-color:#3F5BC4}
button{width:100%;min-height:56px;margin:16px 0 8px;border:0;border-radius:18px;background:#8CA9FF;color:#14204A;font-weight:700;cursor:pointer}
button.final{background:#B23A3A;color:#fff}
.problem{color:#B23A3A}
footer{display:flex;flex-wrap:wrap;gap:0 20px;border-top:1px solid #F0F0F0;font-size:.875rem}
footer a{padding:10px 0}
`;
