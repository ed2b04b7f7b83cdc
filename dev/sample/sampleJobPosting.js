export const SAMPLE_JOB_POSTING = `Senior Product Manager, Payments
Brightwater Ltd · London (Hybrid)

About us
Brightwater is a fast-growing fintech on a mission to make payments simple for small businesses. We're backed by leading investors and serve 40,000 merchants.

What you'll do
• Own the roadmap for our payments platform, from customer discovery to launch
• Work closely with engineering, design and compliance to ship high-quality products
• Define KPIs and run A/B testing to improve onboarding and retention
• Shape pricing and go-to-market with Sales and Marketing

Requirements
• 5+ years of product management experience in B2B SaaS
• Strong SQL and data analysis skills; familiarity with Amplitude or Mixpanel
• Excellent stakeholder management and communication
• Experience with APIs, open banking and PSD2 is a plus
• Fluent in French
`;
