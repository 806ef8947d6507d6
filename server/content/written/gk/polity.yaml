id: polity
subjectId: gk
title:
  en: Indian polity
  hi: भारतीय राजव्यवस्था
topics:
  - id: constitution-and-rights
    title:
      en: Constitution and rights
      hi: संविधान एवं अधिकार
  - id: parliament-and-executive
    title:
      en: Parliament and executive
      hi: संसद एवं कार्यपालिका
  - id: courts-and-commissions
    title:
      en: Courts and commissions
      hi: न्यायालय एवं आयोग
  - id: states-and-local-government
    title:
      en: States and local government
      hi: राज्य एवं स्थानीय शासन
questions:
  - id: polity-001
    topicId: constitution-and-rights
    level: easy
    en:
      stem: Who chaired the Drafting Committee of the Constituent Assembly?
      options: [B. R. Ambedkar, Rajendra Prasad, Jawaharlal Nehru, K. M. Munshi]
      solution: Dr Ambedkar chaired the seven-member committee. Rajendra Prasad was President of the Assembly itself.
    hi:
      stem: संविधान सभा की प्रारूप समिति के अध्यक्ष कौन थे?
      options: [बी. आर. आंबेडकर, राजेंद्र प्रसाद, जवाहरलाल नेहरू, के. एम. मुंशी]
      solution: डॉ. आंबेडकर इस सात सदस्यीय समिति के अध्यक्ष थे। राजेंद्र प्रसाद पूरी संविधान सभा के अध्यक्ष थे।
  - id: polity-002
    topicId: constitution-and-rights
    level: easy
    en:
      stem: On which date is Constitution Day observed in India?
      options: [26 November, 26 January, 9 December, 24 January]
      solution: The Constitution was adopted on 26 November 1949. It came fully into force on 26 January 1950, which is Republic Day.
    hi:
      stem: भारत में संविधान दिवस किस तिथि को मनाया जाता है?
      options: [26 नवंबर, 26 जनवरी, 9 दिसंबर, 24 जनवरी]
      solution: संविधान 26 नवंबर 1949 को अंगीकृत हुआ। यह पूरी तरह 26 जनवरी 1950 को लागू हुआ, जो गणतंत्र दिवस है।
  - id: polity-003
    topicId: constitution-and-rights
    level: easy
    en:
      stem: Which of these is no longer a Fundamental Right?
      options: [Right to property, Right to equality, Right against exploitation, Right to freedom of religion]
      solution: An amendment of 1978 removed property from the Fundamental Rights. It is now a constitutional right under Article 300A.
    hi:
      stem: इनमें से कौन-सा अब मौलिक अधिकार नहीं है?
      options: [संपत्ति का अधिकार, समानता का अधिकार, शोषण के विरुद्ध अधिकार, धार्मिक स्वतंत्रता का अधिकार]
      solution: 1978 के संशोधन ने संपत्ति को मौलिक अधिकारों से हटा दिया। अब यह अनुच्छेद 300A के अंतर्गत संवैधानिक अधिकार है।
  - id: polity-004
    topicId: constitution-and-rights
    level: easy
    en:
      stem: Which Article protects life and personal liberty?
      options: [Article 21, Article 14, Article 19, Article 25]
      solution: Under Article 21 no one may be deprived of life or liberty except by a procedure established by law. The courts have read dignity and privacy into it.
    hi:
      stem: कौन-सा अनुच्छेद प्राण और दैहिक स्वतंत्रता का संरक्षण करता है?
      options: [अनुच्छेद 21, अनुच्छेद 14, अनुच्छेद 19, अनुच्छेद 25]
      solution: अनुच्छेद 21 के अनुसार विधि द्वारा स्थापित प्रक्रिया के बिना किसी को प्राण या स्वतंत्रता से वंचित नहीं किया जा सकता। न्यायालय ने गरिमा और निजता को भी इसमें शामिल माना है।
  - id: polity-005
    topicId: constitution-and-rights
    level: easy
    en:
      stem: What is the minimum age for voting in a Lok Sabha election?
      options: [18 years, 16 years, 21 years, 25 years]
      solution: Article 326 gives every adult citizen the vote. The age was lowered from 21 to 18 in 1989.
    hi:
      stem: लोकसभा चुनाव में मतदान के लिए न्यूनतम आयु क्या है?
      options: [18 वर्ष, 16 वर्ष, 21 वर्ष, 25 वर्ष]
      solution: अनुच्छेद 326 हर वयस्क नागरिक को मताधिकार देता है। 1989 में यह आयु 21 से घटाकर 18 वर्ष की गई।
  - id: polity-006
    topicId: parliament-and-executive
    level: easy
    en:
      stem: Who is the supreme commander of India's defence forces?
      options: [President, Prime Minister, Defence Minister, Chief of Defence Staff]
      solution: Article 53 vests the supreme command in the President. It is exercised according to law and on the advice of the ministers.
    hi:
      stem: भारत की सेनाओं का सर्वोच्च सेनापति कौन होता है?
      options: [राष्ट्रपति, प्रधानमंत्री, रक्षा मंत्री, चीफ़ ऑफ़ डिफ़ेंस स्टाफ़]
      solution: अनुच्छेद 53 सर्वोच्च कमान राष्ट्रपति में निहित करता है। इसका प्रयोग विधि के अनुसार और मंत्रियों की सलाह से होता है।
  - id: polity-007
    topicId: parliament-and-executive
    level: easy
    en:
      stem: Who is the ex officio Chairman of the Rajya Sabha?
      options: [Vice-President, Prime Minister, Leader of the House, Attorney General]
      solution: Under Article 64 the Vice-President presides over the Rajya Sabha, without being a member of it.
    hi:
      stem: राज्यसभा का पदेन सभापति कौन होता है?
      options: [उपराष्ट्रपति, प्रधानमंत्री, सदन का नेता, महान्यायवादी]
      solution: अनुच्छेद 64 के अनुसार उपराष्ट्रपति राज्यसभा का सभापतित्व करता है, यद्यपि वह उसका सदस्य नहीं होता।
  - id: polity-008
    topicId: parliament-and-executive
    level: easy
    en:
      stem: What is the term of a member of the Rajya Sabha?
      options: [6 years, 5 years, 4 years, 2 years]
      solution: Each member serves 6 years, and a third of the members retire every second year. The House itself is never dissolved.
    hi:
      stem: राज्यसभा के सदस्य का कार्यकाल कितना होता है?
      options: [6 वर्ष, 5 वर्ष, 4 वर्ष, 2 वर्ष]
      solution: हर सदस्य 6 वर्ष के लिए चुना जाता है और एक-तिहाई सदस्य हर दूसरे वर्ष निवृत्त होते हैं। सदन कभी भंग नहीं होता।
  - id: polity-009
    topicId: parliament-and-executive
    level: easy
    en:
      stem: Who was the first woman President of India?
      options: [Pratibha Patil, Droupadi Murmu, Sarojini Naidu, Meira Kumar]
      solution: Pratibha Patil held the office from 2007 to 2012. Meira Kumar was the first woman Speaker of the Lok Sabha.
    hi:
      stem: भारत की पहली महिला राष्ट्रपति कौन थीं?
      options: [प्रतिभा पाटिल, द्रौपदी मुर्मू, सरोजिनी नायडू, मीरा कुमार]
      solution: प्रतिभा पाटिल 2007 से 2012 तक राष्ट्रपति रहीं। मीरा कुमार लोकसभा की पहली महिला अध्यक्ष थीं।
  - id: polity-010
    topicId: parliament-and-executive
    level: easy
    en:
      stem: What is the minimum age for becoming President of India?
      options: [35 years, 25 years, 30 years, 40 years]
      solution: A candidate must be a citizen aged at least 35. The minimum is 25 for the Lok Sabha and 30 for the Rajya Sabha.
    hi:
      stem: भारत का राष्ट्रपति बनने के लिए न्यूनतम आयु क्या है?
      options: [35 वर्ष, 25 वर्ष, 30 वर्ष, 40 वर्ष]
      solution: उम्मीदवार कम से कम 35 वर्ष का नागरिक होना चाहिए। लोकसभा के लिए न्यूनतम आयु 25 और राज्यसभा के लिए 30 वर्ष है।
  - id: polity-011
    topicId: courts-and-commissions
    level: easy
    en:
      stem: Which body has the final say in interpreting the Constitution?
      options: [Supreme Court, Union Cabinet, Law Commission, Rajya Sabha]
      solution: The Supreme Court is the guardian of the Constitution. The law that it declares binds all courts in India.
    hi:
      stem: संविधान की अंतिम व्याख्या करने का अधिकार किसे है?
      options: [उच्चतम न्यायालय, केंद्रीय मंत्रिमंडल, विधि आयोग, राज्यसभा]
      solution: उच्चतम न्यायालय संविधान का संरक्षक है। उसके द्वारा घोषित विधि भारत के सभी न्यायालयों पर बाध्यकारी है।
  - id: polity-012
    topicId: courts-and-commissions
    level: easy
    en:
      stem: Who is the highest law officer of the Government of India?
      options: [Attorney General, Advocate General, Solicitor General, Law Secretary]
      solution: The President appoints the Attorney General under Article 76. The Advocate General holds the matching post in a state.
    hi:
      stem: भारत सरकार का सर्वोच्च विधि अधिकारी कौन होता है?
      options: [महान्यायवादी, महाधिवक्ता, सॉलिसिटर जनरल, विधि सचिव]
      solution: राष्ट्रपति अनुच्छेद 76 के अंतर्गत महान्यायवादी की नियुक्ति करता है। राज्य में इसके समकक्ष पद महाधिवक्ता का है।
  - id: polity-013
    topicId: courts-and-commissions
    level: easy
    en:
      stem: Which body allots symbols to political parties?
      options: [Election Commission, Delimitation Commission, Home Ministry, Lok Sabha Secretariat]
      solution: The Election Commission registers parties and allots their symbols. It also decides who keeps the symbol when a party splits.
    hi:
      stem: राजनीतिक दलों को चुनाव चिह्न कौन आवंटित करता है?
      options: [निर्वाचन आयोग, परिसीमन आयोग, गृह मंत्रालय, लोकसभा सचिवालय]
      solution: निर्वाचन आयोग दलों का पंजीकरण करता है और चिह्न देता है। दल टूटने पर चिह्न किसे मिले, यह भी वही तय करता है।
  - id: polity-014
    topicId: courts-and-commissions
    level: easy
    en:
      stem: At what age does a judge of the Supreme Court retire?
      options: [65 years, 60 years, 62 years, 70 years]
      solution: Supreme Court judges serve until 65. High Court judges retire at 62.
    hi:
      stem: उच्चतम न्यायालय का न्यायाधीश किस आयु में सेवानिवृत्त होता है?
      options: [65 वर्ष, 60 वर्ष, 62 वर्ष, 70 वर्ष]
      solution: उच्चतम न्यायालय के न्यायाधीश 65 वर्ष की आयु तक पद पर रहते हैं। उच्च न्यायालय में यह सीमा 62 वर्ष है।
  - id: polity-015
    topicId: courts-and-commissions
    level: easy
    en:
      stem: Which body conducts the examination for entry to the Indian Administrative Service?
      options: [Union Public Service Commission, Staff Selection Commission, Central Vigilance Commission, University Grants Commission]
      solution: The UPSC holds the Civil Services Examination. It is a constitutional body under Article 315.
    hi:
      stem: भारतीय प्रशासनिक सेवा में भर्ती की परीक्षा कौन आयोजित करता है?
      options: [संघ लोक सेवा आयोग, कर्मचारी चयन आयोग, केंद्रीय सतर्कता आयोग, विश्वविद्यालय अनुदान आयोग]
      solution: सिविल सेवा परीक्षा संघ लोक सेवा आयोग कराता है। यह अनुच्छेद 315 के अंतर्गत संवैधानिक निकाय है।
  - id: polity-016
    topicId: states-and-local-government
    level: easy
    en:
      stem: Who appoints the Governor of a state?
      options: [President, Chief Minister, Chief Justice of India, Union Home Minister]
      solution: The President appoints the Governor under Article 155. The normal term is five years, at the President's pleasure.
    hi:
      stem: राज्य के राज्यपाल की नियुक्ति कौन करता है?
      options: [राष्ट्रपति, मुख्यमंत्री, भारत का मुख्य न्यायाधीश, केंद्रीय गृह मंत्री]
      solution: अनुच्छेद 155 के अनुसार राष्ट्रपति राज्यपाल को नियुक्त करता है। सामान्य कार्यकाल पाँच वर्ष है, पर वह राष्ट्रपति के प्रसादपर्यंत पद पर रहता है।
  - id: polity-017
    topicId: states-and-local-government
    level: easy
    en:
      stem: Which is the top tier of the Panchayati Raj system?
      options: [Zila Parishad, Panchayat Samiti, Gram Panchayat, Nagar Panchayat]
      solution: The Zila Parishad works at the district level. Below it are the Panchayat Samiti in the block and the Gram Panchayat in the village.
    hi:
      stem: पंचायती राज व्यवस्था का शीर्ष स्तर कौन-सा है?
      options: [ज़िला परिषद, पंचायत समिति, ग्राम पंचायत, नगर पंचायत]
      solution: ज़िला परिषद ज़िला स्तर पर काम करती है। उसके नीचे प्रखंड में पंचायत समिति और गाँव में ग्राम पंचायत होती है।
  - id: polity-018
    topicId: states-and-local-government
    level: easy
    en:
      stem: What is the elected head of a municipal corporation called?
      options: [Mayor, Commissioner, Sarpanch, Collector]
      solution: The Mayor presides over the corporation and is called the city's first citizen. The Commissioner is an appointed official.
    hi:
      stem: नगर निगम का निर्वाचित प्रमुख क्या कहलाता है?
      options: [महापौर, आयुक्त, सरपंच, कलेक्टर]
      solution: महापौर निगम की बैठकों की अध्यक्षता करता है और नगर का प्रथम नागरिक कहलाता है। आयुक्त नियुक्त अधिकारी होता है।
  - id: polity-019
    topicId: states-and-local-government
    level: easy
    en:
      stem: Who are the members of a Gram Sabha?
      options: [All registered voters of the village, All elected ward members of the village, All heads of families in the village, All landowners of the village]
      solution: Everyone on the village's electoral roll belongs to the Gram Sabha. The Gram Panchayat is the elected body that answers to it.
    hi:
      stem: ग्राम सभा के सदस्य कौन होते हैं?
      options: [गाँव के सभी पंजीकृत मतदाता, गाँव के सभी निर्वाचित वार्ड सदस्य, गाँव के सभी परिवारों के मुखिया, गाँव के सभी भूस्वामी]
      solution: गाँव की मतदाता सूची में दर्ज हर व्यक्ति ग्राम सभा का सदस्य है। ग्राम पंचायत उसके प्रति जवाबदेह निर्वाचित संस्था है।
  - id: polity-020
    topicId: states-and-local-government
    level: easy
    en:
      stem: Telangana was carved out of which state?
      options: [Andhra Pradesh, Madhya Pradesh, Maharashtra, Karnataka]
      solution: Telangana was separated from Andhra Pradesh on 2 June 2014. Hyderabad is its capital.
    hi:
      stem: तेलंगाना किस राज्य से अलग होकर बना?
      options: [आंध्र प्रदेश, मध्य प्रदेश, महाराष्ट्र, कर्नाटक]
      solution: तेलंगाना 2 जून 2014 को आंध्र प्रदेश से अलग हुआ। इसकी राजधानी हैदराबाद है।
  - id: polity-021
    topicId: constitution-and-rights
    level: medium
    en:
      stem: The Directive Principles of State Policy were inspired by which country's constitution?
      options: [Ireland, Canada, Australia, France]
      solution: The idea came from Ireland. The principles are in Part IV and guide the state, but courts cannot enforce them.
    hi:
      stem: राज्य के नीति निदेशक तत्व किस देश के संविधान से प्रेरित हैं?
      options: [आयरलैंड, कनाडा, ऑस्ट्रेलिया, फ़्रांस]
      solution: यह विचार आयरलैंड से लिया गया। भाग IV के ये तत्व राज्य का मार्गदर्शन करते हैं, पर न्यायालय इन्हें लागू नहीं करा सकता।
  - id: polity-022
    topicId: constitution-and-rights
    level: medium
    en:
      stem: Which amendment added the words ‘socialist’ and ‘secular’ to the Preamble?
      options: [42nd, 44th, 24th, 52nd]
      solution: The 42nd Amendment of 1976 added these words, along with ‘integrity’. Its sweep earned it the name mini-Constitution.
    hi:
      stem: किस संशोधन से प्रस्तावना में ‘समाजवादी’ और ‘पंथनिरपेक्ष’ शब्द जोड़े गए?
      options: [42वाँ, 44वाँ, 24वाँ, 52वाँ]
      solution: 1976 के 42वें संशोधन ने इनके साथ ‘अखंडता’ शब्द भी जोड़ा। व्यापक बदलावों के कारण इसे लघु संविधान कहते हैं।
  - id: polity-023
    topicId: constitution-and-rights
    level: medium
    en:
      stem: Which Article did Dr Ambedkar call the heart and soul of the Constitution?
      options: [Article 32, Article 14, Article 19, Article 368]
      solution: Article 32 lets a person go straight to the Supreme Court to enforce a Fundamental Right. Without a remedy the rights would mean little.
    hi:
      stem: डॉ. आंबेडकर ने किस अनुच्छेद को संविधान का हृदय और आत्मा कहा?
      options: [अनुच्छेद 32, अनुच्छेद 14, अनुच्छेद 19, अनुच्छेद 368]
      solution: अनुच्छेद 32 मौलिक अधिकार लागू कराने के लिए सीधे उच्चतम न्यायालय जाने का अधिकार देता है। उपचार के बिना अधिकार निरर्थक होते।
  - id: polity-024
    topicId: constitution-and-rights
    level: medium
    en:
      stem: Which committee recommended adding Fundamental Duties to the Constitution?
      options: [Swaran Singh Committee, Santhanam Committee, Ashok Mehta Committee, Dinesh Goswami Committee]
      solution: On its advice Article 51A was inserted in 1976 with ten duties. An eleventh, on children's education, was added in 2002.
    hi:
      stem: संविधान में मौलिक कर्तव्य जोड़ने की सिफ़ारिश किस समिति ने की?
      options: [स्वर्ण सिंह समिति, संथानम समिति, अशोक मेहता समिति, दिनेश गोस्वामी समिति]
      solution: इसकी सिफ़ारिश पर 1976 में दस कर्तव्यों वाला अनुच्छेद 51A जुड़ा। बच्चों की शिक्षा से जुड़ा ग्यारहवाँ कर्तव्य 2002 में जोड़ा गया।
  - id: polity-025
    topicId: constitution-and-rights
    level: medium
    en:
      stem: Which Schedule of the Constitution lists the recognised languages?
      options: [Eighth, Seventh, Ninth, Eleventh]
      solution: The Eighth Schedule began with 14 languages. The addition of Bodo, Dogri, Maithili and Santhali brought the number to 22.
    hi:
      stem: संविधान की किस अनुसूची में मान्यता प्राप्त भाषाओं की सूची है?
      options: [आठवीं, सातवीं, नौवीं, ग्यारहवीं]
      solution: आठवीं अनुसूची में आरंभ में 14 भाषाएँ थीं। बोडो, डोगरी, मैथिली और संथाली के जुड़ने पर संख्या 22 हुई।
  - id: polity-026
    topicId: parliament-and-executive
    level: medium
    en:
      stem: Who decides whether a bill in Parliament is a Money Bill?
      options: [Speaker of the Lok Sabha, Chairman of the Rajya Sabha, Union Finance Minister, President of India]
      solution: Article 110 defines a Money Bill and makes the Speaker's decision final. Such a bill can start only in the Lok Sabha.
    hi:
      stem: संसद में कोई विधेयक धन विधेयक है या नहीं, इसका निर्णय कौन करता है?
      options: [लोकसभा अध्यक्ष, राज्यसभा का सभापति, केंद्रीय वित्त मंत्री, भारत का राष्ट्रपति]
      solution: अनुच्छेद 110 धन विधेयक को परिभाषित करता है और अध्यक्ष के निर्णय को अंतिम मानता है। यह विधेयक केवल लोकसभा में पेश होता है।
  - id: polity-027
    topicId: parliament-and-executive
    level: medium
    en:
      stem: How many members can the President nominate to the Rajya Sabha?
      options: ["12", "2", "10", "14"]
      solution: The President nominates 12 people with special knowledge of literature, science, art or social service.
    hi:
      stem: राष्ट्रपति राज्यसभा में कितने सदस्य मनोनीत कर सकता है?
      options: ["12", "2", "10", "14"]
      solution: राष्ट्रपति साहित्य, विज्ञान, कला या समाज सेवा का विशेष ज्ञान रखने वाले 12 व्यक्तियों को मनोनीत करता है।
  - id: polity-028
    topicId: parliament-and-executive
    level: medium
    en:
      stem: To whom is the Union Council of Ministers collectively responsible?
      options: [Lok Sabha, Rajya Sabha, President, Supreme Court]
      solution: Article 75 makes it answerable to the Lok Sabha. That is why a no-confidence motion can be moved only in that House.
    hi:
      stem: केंद्रीय मंत्रिपरिषद सामूहिक रूप से किसके प्रति उत्तरदायी होती है?
      options: [लोकसभा, राज्यसभा, राष्ट्रपति, उच्चतम न्यायालय]
      solution: अनुच्छेद 75 इसे लोकसभा के प्रति उत्तरदायी बनाता है। इसीलिए अविश्वास प्रस्ताव केवल उसी सदन में लाया जा सकता है।
  - id: polity-029
    topicId: parliament-and-executive
    level: medium
    en:
      stem: Under which Article does the President issue an ordinance?
      options: [Article 123, Article 143, Article 213, Article 72]
      solution: Article 123 applies when both Houses are not in session together. Article 213 gives a Governor a similar power.
    hi:
      stem: राष्ट्रपति किस अनुच्छेद के अंतर्गत अध्यादेश जारी करता है?
      options: [अनुच्छेद 123, अनुच्छेद 143, अनुच्छेद 213, अनुच्छेद 72]
      solution: अनुच्छेद 123 तब लागू होता है जब दोनों सदन एक साथ सत्र में न हों। अनुच्छेद 213 राज्यपाल को ऐसी ही शक्ति देता है।
  - id: polity-030
    topicId: parliament-and-executive
    level: medium
    en:
      stem: Who was the first Speaker of the Lok Sabha?
      options: [G. V. Mavalankar, M. A. Ayyangar, Sardar Hukam Singh, N. Sanjiva Reddy]
      solution: Mavalankar was Speaker from 1952 until his death in 1956. His deputy, Ayyangar, succeeded him.
    hi:
      stem: लोकसभा के पहले अध्यक्ष कौन थे?
      options: [जी. वी. मावलंकर, एम. ए. अय्यंगार, सरदार हुकम सिंह, एन. संजीव रेड्डी]
      solution: मावलंकर 1952 से 1956 में अपने निधन तक अध्यक्ष रहे। उनके बाद उपाध्यक्ष अय्यंगार अध्यक्ष बने।
  - id: polity-031
    topicId: courts-and-commissions
    level: medium
    en:
      stem: Which writ orders that a detained person be brought before the court?
      options: [Habeas corpus, Mandamus, Quo warranto, Certiorari]
      solution: The court then examines whether the detention is lawful. The writ can be issued against private persons as well as officials.
    hi:
      stem: किस रिट से हिरासत में रखे व्यक्ति को न्यायालय में पेश करने का आदेश दिया जाता है?
      options: [बंदी प्रत्यक्षीकरण, परमादेश, अधिकार पृच्छा, उत्प्रेषण]
      solution: इसके बाद न्यायालय हिरासत की वैधता जाँचता है। यह रिट अधिकारियों के साथ निजी व्यक्तियों के विरुद्ध भी जारी हो सकती है।
  - id: polity-032
    topicId: courts-and-commissions
    level: medium
    en:
      stem: Which of these is NOT established by the Constitution?
      options: [NITI Aayog, Finance Commission, Election Commission, GST Council]
      solution: NITI Aayog was set up by a Cabinet resolution. The other three rest on Articles 280, 324 and 279A.
    hi:
      stem: इनमें से कौन-सा संवैधानिक निकाय नहीं है?
      options: [नीति आयोग, वित्त आयोग, निर्वाचन आयोग, जीएसटी परिषद]
      solution: नीति आयोग मंत्रिमंडल के संकल्प से बना। शेष तीनों का आधार अनुच्छेद 280, 324 और 279A हैं।
  - id: polity-033
    topicId: courts-and-commissions
    level: medium
    en:
      stem: Who audits the accounts of both the Union and the states?
      options: [Comptroller and Auditor General, Controller General of Accounts, Central Vigilance Commissioner, Chairman of the Finance Commission]
      solution: The CAG, appointed under Article 148, is called the guardian of the public purse. The audit reports are laid before the legislatures.
    hi:
      stem: संघ और राज्य, दोनों के लेखों की लेखापरीक्षा कौन करता है?
      options: [नियंत्रक एवं महालेखापरीक्षक, लेखा महानियंत्रक, केंद्रीय सतर्कता आयुक्त, वित्त आयोग का अध्यक्ष]
      solution: अनुच्छेद 148 के अंतर्गत नियुक्त यह अधिकारी लोक धन का संरक्षक कहलाता है। इसकी रिपोर्टें विधायिका के सामने रखी जाती हैं।
  - id: polity-034
    topicId: courts-and-commissions
    level: medium
    en:
      stem: Who was the first Chief Election Commissioner of India?
      options: [Sukumar Sen, T. N. Seshan, K. V. K. Sundaram, S. P. Sen Verma]
      solution: Sukumar Sen took office in 1950 and conducted the first two general elections. Sundaram succeeded him.
    hi:
      stem: भारत के पहले मुख्य निर्वाचन आयुक्त कौन थे?
      options: [सुकुमार सेन, टी. एन. शेषन, के. वी. के. सुंदरम, एस. पी. सेन वर्मा]
      solution: सुकुमार सेन ने 1950 में पद सँभाला और पहले दो आम चुनाव कराए। उनके बाद सुंदरम इस पद पर आए।
  - id: polity-035
    topicId: courts-and-commissions
    level: medium
    en:
      stem: Within how many days must information normally be given under the Right to Information Act?
      options: ["30", "15", "45", "60"]
      solution: The Act of 2005 allows 30 days. Information that concerns a person's life or liberty must be given within 48 hours.
    hi:
      stem: सूचना का अधिकार अधिनियम के अंतर्गत सामान्यतः कितने दिनों में सूचना देनी होती है?
      options: ["30", "15", "45", "60"]
      solution: 2005 का यह अधिनियम 30 दिन का समय देता है। जीवन या स्वतंत्रता से जुड़ी सूचना 48 घंटे में देनी होती है।
  - id: polity-036
    topicId: states-and-local-government
    level: medium
    en:
      stem: Which amendment gave constitutional status to the panchayats?
      options: [73rd, 74th, 61st, 86th]
      solution: The 73rd Amendment added Part IX and took effect on 24 April 1993. The 74th did the same for municipalities.
    hi:
      stem: किस संशोधन से पंचायतों को संवैधानिक दर्जा मिला?
      options: [73वाँ, 74वाँ, 61वाँ, 86वाँ]
      solution: 73वें संशोधन से भाग IX जुड़ा और यह 24 अप्रैल 1993 को लागू हुआ। 74वें संशोधन ने नगरपालिकाओं को यही दर्जा दिया।
  - id: polity-037
    topicId: states-and-local-government
    level: medium
    en:
      stem: Under which Article is President's Rule imposed in a state?
      options: [Article 356, Article 352, Article 360, Article 371]
      solution: Article 356 applies when a state's constitutional machinery fails. Article 352 covers a national emergency and Article 360 a financial one.
    hi:
      stem: किसी राज्य में राष्ट्रपति शासन किस अनुच्छेद के अंतर्गत लगाया जाता है?
      options: [अनुच्छेद 356, अनुच्छेद 352, अनुच्छेद 360, अनुच्छेद 371]
      solution: अनुच्छेद 356 राज्य में संवैधानिक तंत्र विफल होने पर लागू होता है। अनुच्छेद 352 राष्ट्रीय और अनुच्छेद 360 वित्तीय आपात से संबंधित है।
  - id: polity-038
    topicId: states-and-local-government
    level: medium
    en:
      stem: In which state was Panchayati Raj inaugurated on 2 October 1959?
      options: [Rajasthan, Gujarat, Maharashtra, West Bengal]
      solution: Nehru inaugurated it at Nagaur in Rajasthan. It followed the three-tier plan of the Balwant Rai Mehta Committee.
    hi:
      stem: 2 अक्टूबर 1959 को पंचायती राज का उद्घाटन किस राज्य में हुआ?
      options: [राजस्थान, गुजरात, महाराष्ट्र, पश्चिम बंगाल]
      solution: नेहरू ने राजस्थान के नागौर में इसका उद्घाटन किया। यह बलवंत राय मेहता समिति की त्रिस्तरीय योजना पर आधारित था।
  - id: polity-039
    topicId: states-and-local-government
    level: medium
    en:
      stem: Which of these subjects is in the State List?
      options: [Police, Banking, Railways, Census]
      solution: Police and public order are state subjects under the Seventh Schedule. The other three are in the Union List.
    hi:
      stem: इनमें से कौन-सा विषय राज्य सूची में है?
      options: [पुलिस, बैंकिंग, रेलवे, जनगणना]
      solution: सातवीं अनुसूची में पुलिस और लोक व्यवस्था राज्य के विषय हैं। शेष तीनों संघ सूची में हैं।
  - id: polity-040
    topicId: states-and-local-government
    level: medium
    en:
      stem: Who administers the oath of office to a Governor?
      options: [Chief Justice of the High Court, Speaker of the Legislative Assembly, President of India, Chief Minister of the state]
      solution: Article 159 gives this duty to the High Court's Chief Justice. In that judge's absence the most senior judge available does it.
    hi:
      stem: राज्यपाल को पद की शपथ कौन दिलाता है?
      options: [उच्च न्यायालय का मुख्य न्यायाधीश, विधानसभा का अध्यक्ष, भारत का राष्ट्रपति, राज्य का मुख्यमंत्री]
      solution: अनुच्छेद 159 यह दायित्व उच्च न्यायालय के मुख्य न्यायाधीश को देता है। उसकी अनुपस्थिति में उपलब्ध वरिष्ठतम न्यायाधीश शपथ दिलाता है।
  - id: polity-041
    topicId: constitution-and-rights
    level: hard
    en:
      stem: Which of these Fundamental Rights belongs to citizens but not to foreigners?
      options: [Equal opportunity in public jobs, Equality before the law, Freedom to practise a religion, Protection against double punishment]
      solution: Articles 15, 16 and 19 are for citizens. Articles 14, 20 and 25 protect every person in India.
    hi:
      stem: इनमें से कौन-सा मौलिक अधिकार नागरिकों को प्राप्त है, पर विदेशियों को नहीं?
      options: [लोक नियोजन में अवसर की समता, विधि के समक्ष समता, धर्म के आचरण की स्वतंत्रता, एक अपराध में दोहरे दंड से संरक्षण]
      solution: अनुच्छेद 15, 16 और 19 नागरिकों के लिए हैं। अनुच्छेद 14, 20 और 25 भारत में हर व्यक्ति को संरक्षण देते हैं।
  - id: polity-042
    topicId: constitution-and-rights
    level: hard
    en:
      stem: In which case did the Supreme Court lay down the basic structure doctrine?
      options: [Kesavananda Bharati, Shankari Prasad, A. K. Gopalan, Champakam Dorairajan]
      solution: In 1973 a bench of 13 judges held that Parliament may amend any part of the Constitution but may not destroy its basic structure.
    hi:
      stem: उच्चतम न्यायालय ने मूल ढाँचे का सिद्धांत किस मामले में दिया?
      options: [केशवानंद भारती, शंकरी प्रसाद, ए. के. गोपालन, चंपकम दोराईराजन]
      solution: 1973 में 13 न्यायाधीशों की पीठ ने कहा कि संसद संविधान का कोई भी भाग बदल सकती है, पर उसका मूल ढाँचा नष्ट नहीं कर सकती।
  - id: polity-043
    topicId: constitution-and-rights
    level: hard
    en:
      stem: Who was the Constitutional Adviser to the Constituent Assembly?
      options: [B. N. Rau, Sachchidananda Sinha, H. C. Mookerjee, S. N. Mukherjee]
      solution: Rau studied other constitutions and prepared the first draft. Sinha was the Assembly's temporary chairman at its first meeting.
    hi:
      stem: संविधान सभा के संवैधानिक सलाहकार कौन थे?
      options: [बी. एन. राव, सच्चिदानंद सिन्हा, एच. सी. मुखर्जी, एस. एन. मुखर्जी]
      solution: राव ने अन्य संविधानों का अध्ययन कर पहला प्रारूप तैयार किया। सिन्हा सभा की पहली बैठक में अस्थायी अध्यक्ष थे।
  - id: polity-044
    topicId: constitution-and-rights
    level: hard
    en:
      stem: Which Articles cannot be suspended even during a national emergency?
      options: [20 and 21, 14 and 19, 19 and 22, 25 and 26]
      solution: Since the 44th Amendment, an order under Article 359 cannot bar the enforcement of Articles 20 and 21.
    hi:
      stem: राष्ट्रीय आपात में भी किन अनुच्छेदों को निलंबित नहीं किया जा सकता?
      options: [20 और 21, 14 और 19, 19 और 22, 25 और 26]
      solution: 44वें संशोधन के बाद अनुच्छेद 359 का कोई आदेश अनुच्छेद 20 और 21 के प्रवर्तन को नहीं रोक सकता।
  - id: polity-045
    topicId: constitution-and-rights
    level: hard
    en:
      stem: Which Schedule did the First Amendment add to shield land reform laws?
      options: [Ninth, Tenth, Fifth, Twelfth]
      solution: The Ninth Schedule was added in 1951 with Article 31B. Laws placed in it after April 1973 can still be tested against the basic structure.
    hi:
      stem: भूमि सुधार कानूनों की रक्षा के लिए प्रथम संशोधन ने कौन-सी अनुसूची जोड़ी?
      options: [नौवीं, दसवीं, पाँचवीं, बारहवीं]
      solution: नौवीं अनुसूची 1951 में अनुच्छेद 31B के साथ जुड़ी। अप्रैल 1973 के बाद इसमें रखे कानून मूल ढाँचे की कसौटी पर परखे जा सकते हैं।
  - id: polity-046
    topicId: parliament-and-executive
    level: hard
    en:
      stem: Which parliamentary committee draws all its members from the Lok Sabha?
      options: [Estimates Committee, Public Accounts Committee, Committee on Public Undertakings, Standing Committee on Finance]
      solution: The Estimates Committee has 30 members, all from the Lok Sabha. The Public Accounts Committee has 15 from that House and 7 from the Rajya Sabha.
    hi:
      stem: किस संसदीय समिति के सभी सदस्य लोकसभा से होते हैं?
      options: [प्राक्कलन समिति, लोक लेखा समिति, सरकारी उपक्रम समिति, वित्त संबंधी स्थायी समिति]
      solution: प्राक्कलन समिति के सभी 30 सदस्य लोकसभा से होते हैं। लोक लेखा समिति में 15 लोकसभा से और 7 राज्यसभा से होते हैं।
  - id: polity-047
    topicId: parliament-and-executive
    level: hard
    en:
      stem: The Union Council of Ministers may not exceed what share of the Lok Sabha's strength?
      options: [15%, 10%, 12%, 20%]
      solution: The 91st Amendment of 2003 set this limit, counting the Prime Minister too. A similar limit applies in the states.
    hi:
      stem: केंद्रीय मंत्रिपरिषद का आकार लोकसभा की सदस्य संख्या के कितने भाग से अधिक नहीं हो सकता?
      options: [15%, 10%, 12%, 20%]
      solution: 2003 के 91वें संशोधन ने प्रधानमंत्री सहित यह सीमा तय की। राज्यों में भी ऐसी ही सीमा लागू है।
  - id: polity-048
    topicId: parliament-and-executive
    level: hard
    en:
      stem: Which motion seeks to reduce a demand for a grant to one rupee?
      options: [Policy cut, Token cut, Economy cut, Censure motion]
      solution: A policy cut shows disapproval of the policy behind the demand. A token cut reduces the demand by ₹100 to air a grievance.
    hi:
      stem: किस प्रस्ताव में अनुदान की माँग को घटाकर एक रुपया करने को कहा जाता है?
      options: [नीतिगत कटौती, सांकेतिक कटौती, मितव्ययिता कटौती, निंदा प्रस्ताव]
      solution: नीतिगत कटौती माँग के पीछे की नीति से असहमति जताती है। सांकेतिक कटौती किसी शिकायत के लिए माँग में ₹100 घटाती है।
  - id: polity-049
    topicId: parliament-and-executive
    level: hard
    en:
      stem: To whom does the Speaker of the Lok Sabha address a letter of resignation?
      options: [Deputy Speaker, President, Prime Minister, Chief Justice of India]
      solution: Under Article 94 the Speaker and the Deputy Speaker resign to each other. The President likewise resigns to the Vice-President.
    hi:
      stem: लोकसभा अध्यक्ष अपना त्यागपत्र किसे संबोधित करता है?
      options: [लोकसभा उपाध्यक्ष, राष्ट्रपति, प्रधानमंत्री, भारत का मुख्य न्यायाधीश]
      solution: अनुच्छेद 94 के अनुसार अध्यक्ष और उपाध्यक्ष एक-दूसरे को त्यागपत्र देते हैं। इसी तरह राष्ट्रपति उपराष्ट्रपति को त्यागपत्र देता है।
  - id: polity-050
    topicId: parliament-and-executive
    level: hard
    en:
      stem: Whose special resolution is needed before Parliament can create a new All India Service?
      options: [Rajya Sabha, Lok Sabha, Inter-State Council, Half of the state assemblies]
      solution: Article 312 needs a Rajya Sabha resolution backed by two thirds of those present and voting, since that House represents the states.
    hi:
      stem: नई अखिल भारतीय सेवा बनाने से पहले संसद को किसके विशेष संकल्प की आवश्यकता होती है?
      options: [राज्यसभा, लोकसभा, अंतर-राज्य परिषद, आधी राज्य विधानसभाएँ]
      solution: अनुच्छेद 312 के अनुसार राज्यसभा में उपस्थित और मत देने वाले दो-तिहाई सदस्यों का संकल्प चाहिए, क्योंकि वह राज्यों का सदन है।
  - id: polity-051
    topicId: courts-and-commissions
    level: hard
    en:
      stem: A dispute between two states over a legal right falls under which jurisdiction of the Supreme Court?
      options: [Original, Appellate, Advisory, Review]
      solution: Article 131 lets such disputes begin in the Supreme Court itself. River water disputes go to special tribunals instead.
    hi:
      stem: किसी विधिक अधिकार पर दो राज्यों का विवाद उच्चतम न्यायालय की किस अधिकारिता में आता है?
      options: [आरंभिक, अपीलीय, परामर्शी, पुनर्विलोकन]
      solution: अनुच्छेद 131 के अनुसार ऐसे विवाद सीधे उच्चतम न्यायालय में आते हैं। नदी जल विवाद विशेष अधिकरणों में जाते हैं।
  - id: polity-052
    topicId: courts-and-commissions
    level: hard
    en:
      stem: Which High Court has jurisdiction over the Andaman and Nicobar Islands?
      options: [Calcutta, Madras, Kerala, Orissa]
      solution: The Calcutta High Court keeps a circuit bench in the islands. Lakshadweep comes under the Kerala High Court.
    hi:
      stem: अंडमान और निकोबार द्वीपसमूह किस उच्च न्यायालय के क्षेत्राधिकार में है?
      options: [कलकत्ता, मद्रास, केरल, उड़ीसा]
      solution: कलकत्ता उच्च न्यायालय की एक सर्किट पीठ इन द्वीपों में है। लक्षद्वीप केरल उच्च न्यायालय के अधीन है।
  - id: polity-053
    topicId: courts-and-commissions
    level: hard
    en:
      stem: Who decides a dispute over the election of the President?
      options: [Supreme Court, Election Commission, Both Houses of Parliament, Delhi High Court]
      solution: Article 71 gives this power to the Supreme Court alone. Petitions against the election of an MP go to a High Court.
    hi:
      stem: राष्ट्रपति के निर्वाचन से जुड़े विवाद का निर्णय कौन करता है?
      options: [उच्चतम न्यायालय, निर्वाचन आयोग, संसद के दोनों सदन, दिल्ली उच्च न्यायालय]
      solution: अनुच्छेद 71 यह शक्ति केवल उच्चतम न्यायालय को देता है। सांसद के निर्वाचन के विरुद्ध याचिका उच्च न्यायालय में जाती है।
  - id: polity-054
    topicId: courts-and-commissions
    level: hard
    en:
      stem: Who can remove a member of a State Public Service Commission for misbehaviour?
      options: [President, Governor, State legislature, Chairman of the UPSC]
      solution: Although the Governor appoints the members, only the President can remove them. Article 317 requires an inquiry by the Supreme Court first.
    hi:
      stem: राज्य लोक सेवा आयोग के सदस्य को कदाचार के आधार पर कौन हटा सकता है?
      options: [राष्ट्रपति, राज्यपाल, राज्य विधानमंडल, यूपीएससी का अध्यक्ष]
      solution: सदस्यों की नियुक्ति राज्यपाल करता है, पर उन्हें केवल राष्ट्रपति हटा सकता है। अनुच्छेद 317 के अनुसार पहले उच्चतम न्यायालय जाँच करता है।
  - id: polity-055
    topicId: courts-and-commissions
    level: hard
    en:
      stem: What is the smallest bench of the Supreme Court that may decide a substantial question of constitutional interpretation?
      options: [Five judges, Three judges, Seven judges, Nine judges]
      solution: Article 145 requires at least five judges, a Constitution Bench. The same minimum applies to a reference from the President.
    hi:
      stem: संविधान की व्याख्या के सारवान प्रश्न पर निर्णय के लिए उच्चतम न्यायालय की पीठ में कम से कम कितने न्यायाधीश चाहिए?
      options: [पाँच न्यायाधीश, तीन न्यायाधीश, सात न्यायाधीश, नौ न्यायाधीश]
      solution: अनुच्छेद 145 के अनुसार कम से कम पाँच न्यायाधीशों की संविधान पीठ चाहिए। राष्ट्रपति के निर्देश की सुनवाई पर भी यही नियम है।
  - id: polity-056
    topicId: states-and-local-government
    level: hard
    en:
      stem: The Sixth Schedule does NOT apply to tribal areas of which of these states?
      options: [Nagaland, Meghalaya, Tripura, Mizoram]
      solution: It provides autonomous district councils in Assam, Meghalaya, Tripura and Mizoram. Nagaland has its own safeguards under Article 371A.
    hi:
      stem: छठी अनुसूची इनमें से किस राज्य के जनजातीय क्षेत्रों पर लागू नहीं होती?
      options: [नागालैंड, मेघालय, त्रिपुरा, मिज़ोरम]
      solution: इसमें असम, मेघालय, त्रिपुरा और मिज़ोरम के लिए स्वायत्त ज़िला परिषदों का प्रावधान है। नागालैंड के लिए अनुच्छेद 371A में अलग उपबंध हैं।
  - id: polity-057
    topicId: states-and-local-government
    level: hard
    en:
      stem: What share of a Legislative Council is elected by graduates?
      options: [One twelfth, One sixth, One third, One fourth]
      solution: Graduates and teachers each elect a twelfth. Local bodies and MLAs each elect a third, and the Governor nominates the rest.
    hi:
      stem: विधान परिषद की कुल सदस्य संख्या का कितना भाग स्नातकों द्वारा चुना जाता है?
      options: [बारहवाँ भाग, छठा भाग, एक-तिहाई भाग, एक-चौथाई भाग]
      solution: स्नातक और शिक्षक बारहवाँ-बारहवाँ भाग चुनते हैं। स्थानीय निकाय और विधायक एक-एक तिहाई चुनते हैं और शेष को राज्यपाल मनोनीत करता है।
  - id: polity-058
    topicId: states-and-local-government
    level: hard
    en:
      stem: How many subjects for panchayats does the Eleventh Schedule list?
      options: ["29", "18", "22", "47"]
      solution: It lists 29 subjects, such as farming and drinking water. The Twelfth Schedule lists 18 for municipalities.
    hi:
      stem: ग्यारहवीं अनुसूची में पंचायतों के लिए कितने विषय दिए गए हैं?
      options: ["29", "18", "22", "47"]
      solution: इसमें कृषि और पेयजल जैसे 29 विषय हैं। बारहवीं अनुसूची में नगरपालिकाओं के लिए 18 विषय हैं।
  - id: polity-059
    topicId: states-and-local-government
    level: hard
    en:
      stem: Which commission was appointed in 1983 to review Centre-state relations?
      options: [Sarkaria Commission, Punchhi Commission, Fazl Ali Commission, Venkatachaliah Commission]
      solution: The Sarkaria Commission's advice led to the Inter-State Council in 1990. The Punchhi Commission took up the subject again in 2007.
    hi:
      stem: केंद्र-राज्य संबंधों की समीक्षा के लिए 1983 में कौन-सा आयोग बना?
      options: [सरकारिया आयोग, पुंछी आयोग, फ़ज़ल अली आयोग, वेंकटचलैया आयोग]
      solution: सरकारिया आयोग की सिफ़ारिश पर 1990 में अंतर-राज्य परिषद बनी। 2007 में पुंछी आयोग ने इस विषय पर फिर विचार किया।
  - id: polity-060
    topicId: states-and-local-government
    level: hard
    en:
      stem: Who may make a law on a subject that is in none of the three legislative lists?
      options: [Parliament alone, State legislatures alone, Parliament and the states equally, The Inter-State Council]
      solution: Article 248 gives the residuary power to Parliament, as in Canada. In the United States it rests with the states.
    hi:
      stem: तीनों विधायी सूचियों से बाहर के विषय पर कानून कौन बना सकता है?
      options: [केवल संसद, केवल राज्य विधानमंडल, संसद और राज्य समान रूप से, अंतर-राज्य परिषद]
      solution: कनाडा की तरह अनुच्छेद 248 अवशिष्ट शक्ति संसद को देता है। अमेरिका में यह शक्ति राज्यों के पास है।
  - id: polity-061
    topicId: constitution-and-rights
    level: advanced
    en:
      stem: |-
        Match each Article with its directive.
        Articles: 1. Article 40, 2. Article 44, 3. Article 50
        Directives: a. Uniform civil code, b. Judiciary separate from executive, c. Village panchayats
      options: ["1-c, 2-a, 3-b", "1-a, 2-b, 3-c", "1-b, 2-a, 3-c", "1-c, 2-b, 3-a"]
      solution: Article 40 asks the state to organise panchayats, Article 44 to seek a uniform civil code, and Article 50 to separate the judiciary from the executive.
    hi:
      stem: |-
        अनुच्छेदों को उनके निदेशक तत्व से सुमेलित कीजिए।
        अनुच्छेद: 1. अनुच्छेद 40, 2. अनुच्छेद 44, 3. अनुच्छेद 50
        तत्व: a. समान नागरिक संहिता, b. कार्यपालिका से न्यायपालिका का पृथक्करण, c. ग्राम पंचायतें
      options: ["1-c, 2-a, 3-b", "1-a, 2-b, 3-c", "1-b, 2-a, 3-c", "1-c, 2-b, 3-a"]
      solution: अनुच्छेद 40 पंचायतों के गठन, अनुच्छेद 44 समान नागरिक संहिता और अनुच्छेद 50 न्यायपालिका के पृथक्करण का निर्देश देता है।
  - id: polity-062
    topicId: constitution-and-rights
    level: advanced
    en:
      stem: |-
        Which of these statements on a bill to amend the Constitution is or are correct?
        1. It may be introduced in either House.
        2. A joint sitting can settle a deadlock over it.
        3. The President may withhold assent to it.
      options: [1 only, 1 and 2 only, 1 and 3 only, 2 and 3 only]
      solution: Each House must pass it separately by a special majority, so there is no joint sitting. The 24th Amendment made the President's assent compulsory.
    hi:
      stem: |-
        संविधान संशोधन विधेयक के बारे में कौन-सा/से कथन सही है/हैं?
        1. इसे किसी भी सदन में पेश किया जा सकता है।
        2. इस पर गतिरोध संयुक्त बैठक से दूर हो सकता है।
        3. राष्ट्रपति इस पर अनुमति रोक सकता है।
      options: [केवल 1, केवल 1 और 2, केवल 1 और 3, केवल 2 और 3]
      solution: हर सदन इसे अलग-अलग विशेष बहुमत से पारित करता है, इसलिए संयुक्त बैठक नहीं होती। 24वें संशोधन ने राष्ट्रपति की अनुमति अनिवार्य कर दी।
  - id: polity-063
    topicId: constitution-and-rights
    level: advanced
    en:
      stem: Which Part of the Constitution is NOT correctly matched with its subject?
      options: [Part XV – Official language, Part II – Citizenship, Part XVIII – Emergency provisions, Part XX – Amendment]
      solution: Part XV deals with elections. The official language is the subject of Part XVII, which begins with Article 343.
    hi:
      stem: संविधान का कौन-सा भाग अपने विषय से सुमेलित नहीं है?
      options: [भाग XV – राजभाषा, भाग II – नागरिकता, भाग XVIII – आपात उपबंध, भाग XX – संशोधन]
      solution: भाग XV निर्वाचन से संबंधित है। राजभाषा भाग XVII का विषय है, जो अनुच्छेद 343 से शुरू होता है।
  - id: polity-064
    topicId: constitution-and-rights
    level: advanced
    en:
      stem: |-
        Which of these are Fundamental Duties under Article 51A?
        1. Voting in elections
        2. Developing a scientific temper
        3. Paying taxes on time
        4. Safeguarding public property
      options: [2 and 4 only, "1, 2 and 3 only", "1, 2 and 4 only", 1 and 3 only]
      solution: The duties include a scientific temper and the care of public property. Voting and paying taxes are not on the list.
    hi:
      stem: |-
        इनमें से कौन-से अनुच्छेद 51A के अंतर्गत मौलिक कर्तव्य हैं?
        1. चुनाव में मतदान करना
        2. वैज्ञानिक दृष्टिकोण विकसित करना
        3. समय पर कर चुकाना
        4. सार्वजनिक संपत्ति की रक्षा करना
      options: [केवल 2 और 4, "केवल 1, 2 और 3", "केवल 1, 2 और 4", केवल 1 और 3]
      solution: वैज्ञानिक दृष्टिकोण और सार्वजनिक संपत्ति की रक्षा कर्तव्यों में शामिल हैं। मतदान और कर चुकाना इस सूची में नहीं हैं।
  - id: polity-065
    topicId: constitution-and-rights
    level: advanced
    en:
      stem: |-
        Arrange these constitutional changes from earliest to latest.
        1. Education made a Fundamental Right
        2. Reservation for economically weaker sections
        3. Privy purses abolished
        4. Anti-defection law added
      options: ["3, 4, 1, 2", "4, 3, 1, 2", "3, 1, 4, 2", "4, 3, 2, 1"]
      solution: Privy purses ended in 1971 and the anti-defection law came in 1985. Article 21A was enacted in 2002 and the new reservation in 2019.
    hi:
      stem: |-
        इन संवैधानिक परिवर्तनों को कालक्रम में रखिए।
        1. शिक्षा मौलिक अधिकार बनी
        2. आर्थिक रूप से कमज़ोर वर्गों को आरक्षण
        3. प्रिवी पर्स की समाप्ति
        4. दल-बदल विरोधी कानून
      options: ["3, 4, 1, 2", "4, 3, 1, 2", "3, 1, 4, 2", "4, 3, 2, 1"]
      solution: प्रिवी पर्स 1971 में समाप्त हुए और दल-बदल विरोधी कानून 1985 में आया। अनुच्छेद 21A का संशोधन 2002 में और नया आरक्षण 2019 में हुआ।
  - id: polity-066
    topicId: parliament-and-executive
    level: advanced
    en:
      stem: |-
        Who among these vote in the election of the President?
        1. Nominated members of the Rajya Sabha
        2. Elected members of the Delhi Assembly
        3. Elected members of Legislative Councils
      options: [2 only, 1 and 2 only, 2 and 3 only, 3 only]
      solution: The electors are elected MPs and elected MLAs, including those of Delhi and Puducherry. Nominated members and Council members have no vote.
    hi:
      stem: |-
        इनमें से कौन राष्ट्रपति के निर्वाचन में मतदान करते हैं?
        1. राज्यसभा के मनोनीत सदस्य
        2. दिल्ली विधानसभा के निर्वाचित सदस्य
        3. विधान परिषदों के निर्वाचित सदस्य
      options: [केवल 2, केवल 1 और 2, केवल 2 और 3, केवल 3]
      solution: निर्वाचक मंडल में निर्वाचित सांसद और दिल्ली व पुदुचेरी सहित निर्वाचित विधायक होते हैं। मनोनीत सदस्य और परिषद सदस्य मत नहीं देते।
  - id: polity-067
    topicId: parliament-and-executive
    level: advanced
    en:
      stem: Which of these bills does NOT lapse when the Lok Sabha is dissolved?
      options: [One introduced and still pending in the Rajya Sabha, One introduced and still pending in the Lok Sabha, One passed by the Lok Sabha and pending in the Rajya Sabha, One passed by the Rajya Sabha and pending in the Lok Sabha]
      solution: Under Article 107 a bill survives if it is pending in the Rajya Sabha and the Lok Sabha has not passed it. A bill awaiting assent also survives.
    hi:
      stem: लोकसभा भंग होने पर इनमें से कौन-सा विधेयक व्यपगत (समाप्त) नहीं होता?
      options: [जो राज्यसभा में पेश हुआ और वहीं लंबित है, जो लोकसभा में पेश हुआ और वहीं लंबित है, जो लोकसभा से पारित होकर राज्यसभा में लंबित है, जो राज्यसभा से पारित होकर लोकसभा में लंबित है]
      solution: अनुच्छेद 107 के अनुसार राज्यसभा में लंबित वह विधेयक बना रहता है जिसे लोकसभा ने पारित नहीं किया। अनुमति के लिए लंबित विधेयक भी समाप्त नहीं होता।
  - id: polity-068
    topicId: parliament-and-executive
    level: advanced
    en:
      stem: |-
        Which statements about a national emergency are correct?
        1. It needs the Union Cabinet's written advice.
        2. Parliament must approve it within one month.
        3. It can be limited to a part of India.
      options: ["1, 2 and 3", 1 and 2 only, 2 and 3 only, 1 and 3 only]
      solution: Written advice and approval within a month are safeguards added in 1978. A proclamation may cover the whole country or only a part.
    hi:
      stem: |-
        राष्ट्रीय आपात के बारे में कौन-से कथन सही हैं?
        1. इसके लिए केंद्रीय मंत्रिमंडल की लिखित सलाह आवश्यक है।
        2. संसद को एक माह में इसका अनुमोदन करना होता है।
        3. इसे भारत के किसी भाग तक सीमित रखा जा सकता है।
      options: ["1, 2 और 3", केवल 1 और 2, केवल 2 और 3, केवल 1 और 3]
      solution: लिखित सलाह और एक माह में अनुमोदन की शर्तें 1978 में जोड़ी गईं। उद्घोषणा पूरे देश या उसके किसी भाग के लिए हो सकती है।
  - id: polity-069
    topicId: parliament-and-executive
    level: advanced
    en:
      stem: |-
        Assertion (A): A person who is not a member of Parliament can be appointed Prime Minister.
        Reason (R): Such a minister has one year in which to become a member of either House.
      options: [A is true but R is false, Both are true and R explains A, Both are true but R does not explain A, A is false but R is true]
      solution: A non-member can be appointed, but Article 75 allows only six months to enter either House. P. V. Narasimha Rao took office in this way.
    hi:
      stem: |-
        अभिकथन (A): जो व्यक्ति संसद सदस्य नहीं है, वह भी प्रधानमंत्री नियुक्त हो सकता है।
        कारण (R): ऐसे मंत्री को किसी सदन का सदस्य बनने के लिए एक वर्ष मिलता है।
      options: [A सही है पर R गलत है, दोनों सही हैं और R से A की व्याख्या होती है, दोनों सही हैं पर R से A की व्याख्या नहीं होती, A गलत है पर R सही है]
      solution: गैर-सदस्य नियुक्त हो सकता है, पर अनुच्छेद 75 सदस्य बनने के लिए केवल छह माह देता है। पी. वी. नरसिंह राव इसी तरह प्रधानमंत्री बने थे।
  - id: polity-070
    topicId: parliament-and-executive
    level: advanced
    en:
      stem: |-
        Which statements about the impeachment of the President are correct?
        1. It can begin only in the Lok Sabha.
        2. The only ground is violation of the Constitution.
        3. It needs two thirds of the total membership of each House.
      options: [2 and 3 only, 1 and 2 only, 1 and 3 only, "1, 2 and 3"]
      solution: Under Article 61 either House may bring the charge, and the other investigates it. Each must then vote by two thirds of its total membership.
    hi:
      stem: |-
        राष्ट्रपति पर महाभियोग के बारे में कौन-से कथन सही हैं?
        1. यह केवल लोकसभा में शुरू हो सकता है।
        2. इसका एकमात्र आधार संविधान का अतिक्रमण है।
        3. इसके लिए हर सदन की कुल सदस्य संख्या का दो-तिहाई बहुमत चाहिए।
      options: [केवल 2 और 3, केवल 1 और 2, केवल 1 और 3, "1, 2 और 3"]
      solution: अनुच्छेद 61 के अनुसार कोई भी सदन आरोप लगा सकता है और दूसरा उसकी जाँच करता है। दोनों में कुल सदस्य संख्या का दो-तिहाई बहुमत चाहिए।
  - id: polity-071
    topicId: courts-and-commissions
    level: advanced
    en:
      stem: |-
        Match each writ with its purpose.
        Writs: 1. Mandamus, 2. Prohibition, 3. Quo warranto
        Purposes: a. Compels a public duty, b. Tests a claim to a public office, c. Stops a lower court from exceeding its powers
      options: ["1-a, 2-c, 3-b", "1-c, 2-a, 3-b", "1-b, 2-c, 3-a", "1-b, 2-a, 3-c"]
      solution: Mandamus means ‘we command’ and quo warranto ‘by what authority’. Prohibition halts a case that a lower court has no power to hear.
    hi:
      stem: |-
        रिटों को उनके उद्देश्य से सुमेलित कीजिए।
        रिट: 1. परमादेश, 2. प्रतिषेध, 3. अधिकार पृच्छा
        उद्देश्य: a. लोक कर्तव्य का पालन कराना, b. लोक पद पर दावे की जाँच, c. निचली अदालत को अधिकारिता से बाहर जाने से रोकना
      options: ["1-a, 2-c, 3-b", "1-c, 2-a, 3-b", "1-b, 2-c, 3-a", "1-b, 2-a, 3-c"]
      solution: परमादेश का अर्थ है ‘हम आदेश देते हैं’ और अधिकार पृच्छा का ‘किस अधिकार से’। प्रतिषेध अधिकारिता से बाहर की सुनवाई को रोकता है।
  - id: polity-072
    topicId: courts-and-commissions
    level: advanced
    en:
      stem: |-
        Assertion (A): A High Court's writ power covers more matters than the Supreme Court's.
        Reason (R): A High Court may issue writs for ordinary legal rights as well as Fundamental Rights.
      options: [Both are true and R explains A, Both are true but R does not explain A, A is true but R is false, A is false but R is true]
      solution: Article 226 allows writs for Fundamental Rights and ‘for any other purpose’. Article 32 is confined to Fundamental Rights.
    hi:
      stem: |-
        अभिकथन (A): उच्च न्यायालय की रिट शक्ति उच्चतम न्यायालय की तुलना में अधिक विषयों तक फैली है।
        कारण (R): उच्च न्यायालय मौलिक अधिकारों के साथ सामान्य विधिक अधिकारों के लिए भी रिट जारी कर सकता है।
      options: [दोनों सही हैं और R से A की व्याख्या होती है, दोनों सही हैं पर R से A की व्याख्या नहीं होती, A सही है पर R गलत है, A गलत है पर R सही है]
      solution: अनुच्छेद 226 मौलिक अधिकारों और ‘किसी अन्य प्रयोजन’ के लिए रिट की अनुमति देता है। अनुच्छेद 32 मौलिक अधिकारों तक सीमित है।
  - id: polity-073
    topicId: courts-and-commissions
    level: advanced
    en:
      stem: |-
        Which of these elections does the Election Commission of India conduct?
        1. Vice-President
        2. Municipal corporations
        3. State Legislative Councils
        4. Speaker of the Lok Sabha
      options: [1 and 3 only, "1, 2 and 3 only", 2 and 4 only, 1 and 4 only]
      solution: It conducts elections to Parliament, the state legislatures and the two highest offices. State Election Commissions hold local polls, and the House elects its own Speaker.
    hi:
      stem: |-
        भारत निर्वाचन आयोग इनमें से किनके चुनाव कराता है?
        1. उपराष्ट्रपति
        2. नगर निगम
        3. राज्य विधान परिषदें
        4. लोकसभा अध्यक्ष
      options: [केवल 1 और 3, "केवल 1, 2 और 3", केवल 2 और 4, केवल 1 और 4]
      solution: यह संसद, राज्य विधानमंडलों, राष्ट्रपति और उपराष्ट्रपति के चुनाव कराता है। स्थानीय चुनाव राज्य निर्वाचन आयोग कराते हैं और अध्यक्ष को सदन स्वयं चुनता है।
  - id: polity-074
    topicId: courts-and-commissions
    level: advanced
    en:
      stem: Which case is NOT correctly matched with its subject?
      options: [Vishaka – Freedom of the press, Indra Sawhney – Reservation for backward classes, K. S. Puttaswamy – Right to privacy, S. R. Bommai – President's Rule]
      solution: The Vishaka case of 1997 laid down guidelines against sexual harassment at work. Parliament turned them into a law in 2013.
    hi:
      stem: कौन-सा मामला अपने विषय से सुमेलित नहीं है?
      options: [विशाखा – प्रेस की स्वतंत्रता, इंद्रा साहनी – पिछड़े वर्गों का आरक्षण, के. एस. पुट्टास्वामी – निजता का अधिकार, एस. आर. बोम्मई – राष्ट्रपति शासन]
      solution: 1997 के विशाखा मामले में कार्यस्थल पर यौन उत्पीड़न के विरुद्ध दिशानिर्देश दिए गए। संसद ने 2013 में इस पर कानून बनाया।
  - id: polity-075
    topicId: courts-and-commissions
    level: advanced
    en:
      stem: |-
        Which of these statements on the Finance Commission is or are correct?
        1. Its recommendations bind the Union government.
        2. It is a permanent body with ten members.
        3. It recommends how central taxes are shared with the states.
      options: [3 only, 1 and 3 only, 2 and 3 only, 1 only]
      solution: The President forms it about every five years, with a chairman and four members. Its recommendations on sharing taxes are advisory.
    hi:
      stem: |-
        वित्त आयोग के बारे में कौन-सा/से कथन सही है/हैं?
        1. इसकी सिफ़ारिशें केंद्र सरकार पर बाध्यकारी हैं।
        2. यह दस सदस्यों वाला स्थायी निकाय है।
        3. यह केंद्रीय करों में राज्यों के हिस्से की सिफ़ारिश करता है।
      options: [केवल 3, केवल 1 और 3, केवल 2 और 3, केवल 1]
      solution: राष्ट्रपति लगभग हर पाँच वर्ष में अध्यक्ष और चार सदस्यों वाला आयोग गठित करता है। करों के बँटवारे पर इसकी सिफ़ारिशें सलाहकारी होती हैं।
  - id: polity-076
    topicId: states-and-local-government
    level: advanced
    en:
      stem: |-
        Arrange these in the order in which they became full states.
        1. Goa
        2. Haryana
        3. Nagaland
        4. Sikkim
      options: ["3, 2, 4, 1", "2, 3, 4, 1", "2, 3, 1, 4", "3, 4, 2, 1"]
      solution: Nagaland became a state in 1963, Haryana in 1966, Sikkim in 1975 and Goa in 1987.
    hi:
      stem: |-
        इन्हें पूर्ण राज्य बनने के क्रम में रखिए।
        1. गोवा
        2. हरियाणा
        3. नागालैंड
        4. सिक्किम
      options: ["3, 2, 4, 1", "2, 3, 4, 1", "2, 3, 1, 4", "3, 4, 2, 1"]
      solution: नागालैंड 1963 में, हरियाणा 1966 में, सिक्किम 1975 में और गोवा 1987 में राज्य बना।
  - id: polity-077
    topicId: states-and-local-government
    level: advanced
    en:
      stem: |-
        Which statements about panchayats are correct?
        1. A candidate must be at least 25 years old.
        2. At least a third of the seats are reserved for women.
        3. After an early dissolution, polls are normally due within six months.
      options: [2 and 3 only, 1 and 2 only, 1 and 3 only, "1, 2 and 3"]
      solution: The minimum age is 21. A third is the floor for women's seats, and many states reserve half; fresh polls are due within six months.
    hi:
      stem: |-
        पंचायतों के बारे में कौन-से कथन सही हैं?
        1. उम्मीदवार की आयु कम से कम 25 वर्ष होनी चाहिए।
        2. कम से कम एक-तिहाई सीटें महिलाओं के लिए आरक्षित हैं।
        3. समय से पहले भंग होने पर सामान्यतः छह माह में चुनाव कराने होते हैं।
      options: [केवल 2 और 3, केवल 1 और 2, केवल 1 और 3, "1, 2 और 3"]
      solution: न्यूनतम आयु 21 वर्ष है। महिलाओं के लिए एक-तिहाई न्यूनतम सीमा है और कई राज्य आधी सीटें देते हैं; नए चुनाव छह माह में होते हैं।
  - id: polity-078
    topicId: states-and-local-government
    level: advanced
    en:
      stem: |-
        Which of these statements on a Governor is or are correct?
        1. One person can be Governor of two states.
        2. The Governor appoints the judges of the High Court.
        3. The Governor can reserve a bill for the President.
      options: [1 and 3 only, 3 only, 2 and 3 only, 1 and 2 only]
      solution: Article 153 allows a common Governor, and Article 200 allows a bill to be reserved. High Court judges are appointed by the President.
    hi:
      stem: |-
        राज्यपाल के बारे में कौन-सा/से कथन सही है/हैं?
        1. एक व्यक्ति दो राज्यों का राज्यपाल हो सकता है।
        2. राज्यपाल उच्च न्यायालय के न्यायाधीश नियुक्त करता है।
        3. राज्यपाल विधेयक को राष्ट्रपति के लिए आरक्षित कर सकता है।
      options: [केवल 1 और 3, केवल 3, केवल 2 और 3, केवल 1 और 2]
      solution: अनुच्छेद 153 साझा राज्यपाल की और अनुच्छेद 200 विधेयक आरक्षित करने की अनुमति देता है। उच्च न्यायालय के न्यायाधीश राष्ट्रपति नियुक्त करता है।
  - id: polity-079
    topicId: states-and-local-government
    level: advanced
    en:
      stem: |-
        Which of these are needed to change the boundary of a state under Article 3?
        1. The President's recommendation for the bill
        2. The consent of that state's legislature
        3. A two-thirds majority in Parliament
      options: [1 only, 1 and 2 only, 1 and 3 only, "1, 2 and 3"]
      solution: The President recommends the bill and seeks the state's views, but its consent is not needed. A simple majority in Parliament is enough.
    hi:
      stem: |-
        अनुच्छेद 3 के अंतर्गत किसी राज्य की सीमा बदलने के लिए इनमें से क्या आवश्यक है?
        1. विधेयक पर राष्ट्रपति की सिफ़ारिश
        2. उस राज्य के विधानमंडल की सहमति
        3. संसद में दो-तिहाई बहुमत
      options: [केवल 1, केवल 1 और 2, केवल 1 और 3, "1, 2 और 3"]
      solution: राष्ट्रपति विधेयक की सिफ़ारिश करता है और राज्य की राय माँगता है, पर उसकी सहमति आवश्यक नहीं। संसद में साधारण बहुमत पर्याप्त है।
  - id: polity-080
    topicId: states-and-local-government
    level: advanced
    en:
      stem: |-
        Which of these subjects were moved to the Concurrent List in 1976?
        1. Education
        2. Forests
        3. Agriculture
        4. Weights and measures
      options: ["1, 2 and 4 only", 1 and 2 only, "1, 3 and 4 only", 2 and 3 only]
      solution: Education, forests, and weights and measures moved, along with wildlife protection and the administration of justice. Agriculture remains a state subject.
    hi:
      stem: |-
        1976 में इनमें से कौन-से विषय समवर्ती सूची में लाए गए?
        1. शिक्षा
        2. वन
        3. कृषि
        4. बाट और माप
      options: ["केवल 1, 2 और 4", केवल 1 और 2, "केवल 1, 3 और 4", केवल 2 और 3]
      solution: शिक्षा, वन तथा बाट और माप के साथ वन्य जीव संरक्षण और न्याय प्रशासन भी समवर्ती सूची में आए। कृषि अब भी राज्य का विषय है।
  - id: polity-081
    topicId: parliament-and-executive
    level: easy
    reserved: true
    en:
      stem: Which House is called the House of the People?
      options: [Lok Sabha, Rajya Sabha, Vidhan Parishad, Zila Parishad]
      solution: The Lok Sabha is elected directly by the voters, normally for five years. The Rajya Sabha is the Council of States.
    hi:
      stem: किस सदन को ‘जनता का सदन’ कहा जाता है?
      options: [लोकसभा, राज्यसभा, विधान परिषद, ज़िला परिषद]
      solution: लोकसभा को मतदाता सीधे चुनते हैं और इसका सामान्य कार्यकाल पाँच वर्ष है। राज्यसभा राज्यों की परिषद है।
  - id: polity-082
    topicId: constitution-and-rights
    level: easy
    reserved: true
    en:
      stem: With which words does the Preamble of the Constitution begin?
      options: ["We, the people of India", "We, the citizens of India", "We, the states of India", "We, the Parliament of India"]
      solution: The opening words show that the Constitution draws its authority from the people. The Preamble grew out of Nehru's Objectives Resolution.
    hi:
      stem: संविधान की प्रस्तावना किन शब्दों से आरंभ होती है?
      options: ["हम, भारत के लोग", "हम, भारत के नागरिक", "हम, भारत के राज्य", "हम, भारत की संसद"]
      solution: ये शब्द बताते हैं कि संविधान की शक्ति का स्रोत जनता है। प्रस्तावना नेहरू के उद्देश्य प्रस्ताव पर आधारित है।
  - id: polity-083
    topicId: states-and-local-government
    level: easy
    reserved: true
    en:
      stem: Who is the real executive head of a state government?
      options: [Chief Minister, Governor, Chief Secretary, Assembly Speaker]
      solution: The Chief Minister leads the Council of Ministers, which holds real power. The Governor is the constitutional head.
    hi:
      stem: राज्य सरकार का वास्तविक कार्यकारी प्रमुख कौन होता है?
      options: [मुख्यमंत्री, राज्यपाल, मुख्य सचिव, विधानसभा अध्यक्ष]
      solution: वास्तविक शक्ति मंत्रिपरिषद के पास होती है, जिसका नेता मुख्यमंत्री है। राज्यपाल संवैधानिक प्रमुख है।
  - id: polity-084
    topicId: constitution-and-rights
    level: medium
    reserved: true
    en:
      stem: Which Article forbids employing children under fourteen in factories and mines?
      options: [Article 24, Article 18, Article 22, Article 29]
      solution: Article 24 is part of the right against exploitation. Article 18 abolishes titles.
    hi:
      stem: कौन-सा अनुच्छेद चौदह वर्ष से कम आयु के बच्चों को कारखानों और खानों में काम पर रखने से रोकता है?
      options: [अनुच्छेद 24, अनुच्छेद 18, अनुच्छेद 22, अनुच्छेद 29]
      solution: अनुच्छेद 24 शोषण के विरुद्ध अधिकार का भाग है। अनुच्छेद 18 उपाधियों का अंत करता है।
  - id: polity-085
    topicId: parliament-and-executive
    level: medium
    reserved: true
    en:
      stem: What is the longest gap allowed between two sessions of Parliament?
      options: [Six months, Three months, Four months, Nine months]
      solution: Article 85 does not let six months pass between sessions. In practice there are budget, monsoon and winter sessions.
    hi:
      stem: संसद के दो सत्रों के बीच अधिकतम कितना अंतराल हो सकता है?
      options: [छह माह, तीन माह, चार माह, नौ माह]
      solution: अनुच्छेद 85 के अनुसार दो सत्रों के बीच छह माह नहीं बीतने चाहिए। व्यवहार में बजट, मानसून और शीतकालीन सत्र होते हैं।
  - id: polity-086
    topicId: parliament-and-executive
    level: medium
    reserved: true
    en:
      stem: For how long can the Rajya Sabha hold a Money Bill?
      options: [14 days, 30 days, 21 days, 90 days]
      solution: If it is not returned within 14 days, the bill is treated as passed. The Lok Sabha may reject any change that is recommended.
    hi:
      stem: राज्यसभा धन विधेयक को अधिकतम कितने समय तक रोक सकती है?
      options: [14 दिन, 30 दिन, 21 दिन, 90 दिन]
      solution: 14 दिन में न लौटाने पर विधेयक पारित मान लिया जाता है। लोकसभा उसकी सिफ़ारिशें अस्वीकार कर सकती है।
  - id: polity-087
    topicId: courts-and-commissions
    level: medium
    reserved: true
    en:
      stem: Who was the first Chief Justice of India?
      options: [H. J. Kania, M. Patanjali Sastri, M. C. Mahajan, M. C. Setalvad]
      solution: Harilal Kania headed the Supreme Court when it opened in January 1950. Setalvad was the first Attorney General.
    hi:
      stem: भारत के पहले मुख्य न्यायाधीश कौन थे?
      options: [एच. जे. कानिया, एम. पतंजलि शास्त्री, एम. सी. महाजन, एम. सी. सीतलवाड़]
      solution: जनवरी 1950 में उच्चतम न्यायालय बनने पर हरिलाल कानिया उसके प्रमुख थे। सीतलवाड़ पहले महान्यायवादी थे।
  - id: polity-088
    topicId: states-and-local-government
    level: medium
    reserved: true
    en:
      stem: Which was the first state formed on the basis of language after independence?
      options: [Andhra, Kerala, Gujarat, Maharashtra]
      solution: Andhra State was separated from Madras in 1953. Potti Sriramulu had fasted to death for a Telugu-speaking state.
    hi:
      stem: स्वतंत्रता के बाद भाषा के आधार पर बना पहला राज्य कौन-सा था?
      options: [आंध्र, केरल, गुजरात, महाराष्ट्र]
      solution: आंध्र राज्य 1953 में मद्रास से अलग हुआ। तेलुगुभाषी राज्य के लिए पोट्टि श्रीरामुलु ने अनशन करते हुए प्राण दिए थे।
  - id: polity-089
    topicId: courts-and-commissions
    level: hard
    reserved: true
    en:
      stem: Which Article lets the Supreme Court pass any order needed to do ‘complete justice’?
      options: [Article 142, Article 136, Article 129, Article 137]
      solution: Article 142 gives this power in any matter before the Court. Article 136 covers special leave to appeal and Article 137 review.
    hi:
      stem: कौन-सा अनुच्छेद उच्चतम न्यायालय को ‘पूर्ण न्याय’ के लिए आवश्यक आदेश देने की शक्ति देता है?
      options: [अनुच्छेद 142, अनुच्छेद 136, अनुच्छेद 129, अनुच्छेद 137]
      solution: अनुच्छेद 142 किसी भी लंबित मामले में यह शक्ति देता है। अनुच्छेद 136 अपील की विशेष इजाज़त और अनुच्छेद 137 पुनर्विलोकन से संबंधित है।
  - id: polity-090
    topicId: constitution-and-rights
    level: hard
    reserved: true
    en:
      stem: Which Schedule allots the seats in the Rajya Sabha?
      options: [Fourth, Second, Third, Fifth]
      solution: The Fourth Schedule allots seats broadly by population. The Second deals with salaries and the Third with oaths.
    hi:
      stem: राज्यसभा में सीटों का आवंटन किस अनुसूची में है?
      options: [चौथी, दूसरी, तीसरी, पाँचवीं]
      solution: चौथी अनुसूची मोटे तौर पर जनसंख्या के अनुसार सीटें बाँटती है। दूसरी में वेतन-भत्ते और तीसरी में शपथ के प्रारूप हैं।
  - id: polity-091
    topicId: states-and-local-government
    level: hard
    reserved: true
    en:
      stem: Who chairs the Zonal Councils?
      options: [Union Home Minister, Prime Minister, Chief Ministers in rotation, Vice-President]
      solution: The Home Minister chairs all five, and Chief Ministers serve as vice-chairmen in turn. The States Reorganisation Act of 1956 created them.
    hi:
      stem: क्षेत्रीय परिषदों का अध्यक्ष कौन होता है?
      options: [केंद्रीय गृह मंत्री, प्रधानमंत्री, बारी-बारी से मुख्यमंत्री, उपराष्ट्रपति]
      solution: पाँचों परिषदों का अध्यक्ष गृह मंत्री होता है और मुख्यमंत्री बारी-बारी से उपाध्यक्ष बनते हैं। ये 1956 के राज्य पुनर्गठन अधिनियम से बनीं।
