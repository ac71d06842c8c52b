<p style="margin: 24px 0; padding: 16px; border-radius: 16px; background: #FFEFE8; color: #B83200; font-size: 32px; font-weight: 700; letter-spacing: 6px; text-align: center">{{ code }}</p>
