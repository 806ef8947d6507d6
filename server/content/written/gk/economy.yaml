id: economy
subjectId: gk
title:
  en: Indian economy
  hi: भारतीय अर्थव्यवस्था
topics:
  - id: economic-concepts
    title:
      en: Basic economics
      hi: अर्थशास्त्र की मूल बातें
  - id: money-and-banking
    title:
      en: Money and banking
      hi: मुद्रा एवं बैंकिंग
  - id: budget-tax-and-trade
    title:
      en: Budget, tax and trade
      hi: बजट, कर एवं व्यापार
  - id: planning-and-schemes
    title:
      en: Planning and schemes
      hi: नियोजन एवं योजनाएँ
questions:
  - id: economy-001
    topicId: economic-concepts
    level: easy
    en:
      stem: Which of these activities belongs to the primary sector?
      options: [Fishing, Banking, Weaving, Teaching]
      solution: The primary sector takes goods directly from nature. Weaving is secondary, while banking and teaching are services.
    hi:
      stem: इनमें से कौन-सी गतिविधि प्राथमिक क्षेत्र में आती है?
      options: [मछली पकड़ना, बैंकिंग, कपड़ा बुनना, अध्यापन]
      solution: प्राथमिक क्षेत्र सीधे प्रकृति से वस्तुएँ प्राप्त करता है। बुनाई द्वितीयक क्षेत्र में तथा बैंकिंग और अध्यापन सेवा क्षेत्र में हैं।
  - id: economy-002
    topicId: economic-concepts
    level: easy
    en:
      stem: What is a continuing rise in the general level of prices called?
      options: [Inflation, Deflation, Recession, Devaluation]
      solution: During inflation the same money buys less. A continuing fall in prices is deflation.
    hi:
      stem: सामान्य कीमत स्तर में लगातार वृद्धि क्या कहलाती है?
      options: [मुद्रास्फीति, अपस्फीति, मंदी, अवमूल्यन]
      solution: मुद्रास्फीति में उतने ही धन से कम वस्तुएँ मिलती हैं। कीमतों में लगातार गिरावट अपस्फीति है।
  - id: economy-003
    topicId: economic-concepts
    level: easy
    en:
      stem: Per capita income is national income divided by what?
      options: [Total population, Number of workers, Number of households, Number of taxpayers]
      solution: It is the average income of a person, counting children and non-earners too. It does not show how income is distributed.
    hi:
      stem: प्रति व्यक्ति आय निकालने के लिए राष्ट्रीय आय को किससे भाग देते हैं?
      options: [कुल जनसंख्या, श्रमिकों की संख्या, परिवारों की संख्या, करदाताओं की संख्या]
      solution: यह बच्चों और न कमाने वालों सहित प्रत्येक व्यक्ति की औसत आय है। इससे आय के वितरण का पता नहीं चलता।
  - id: economy-004
    topicId: economic-concepts
    level: easy
    en:
      stem: What is an economy called in which public and private sectors work side by side?
      options: [Mixed economy, Closed economy, Socialist economy, Capitalist economy]
      solution: India chose a mixed economy after independence. The state ran key industries, and private firms worked alongside it.
    hi:
      stem: जिस अर्थव्यवस्था में सार्वजनिक और निजी क्षेत्र साथ-साथ काम करते हैं, वह क्या कहलाती है?
      options: [मिश्रित अर्थव्यवस्था, बंद अर्थव्यवस्था, समाजवादी अर्थव्यवस्था, पूँजीवादी अर्थव्यवस्था]
      solution: स्वतंत्रता के बाद भारत ने मिश्रित अर्थव्यवस्था अपनाई। प्रमुख उद्योग सरकार ने चलाए और निजी उद्यम भी साथ काम करते रहे।
  - id: economy-005
    topicId: economic-concepts
    level: easy
    en:
      stem: What is a market with a single seller called?
      options: [Monopoly, Oligopoly, Duopoly, Perfect competition]
      solution: A monopolist has no close rival and can influence the price. A duopoly has two sellers and an oligopoly a few.
    hi:
      stem: जिस बाज़ार में केवल एक विक्रेता हो, वह क्या कहलाता है?
      options: [एकाधिकार, अल्पाधिकार, द्वयाधिकार, पूर्ण प्रतियोगिता]
      solution: एकाधिकारी का कोई निकट प्रतिद्वंद्वी नहीं होता और वह कीमत को प्रभावित कर सकता है। द्वयाधिकार में दो और अल्पाधिकार में कुछ विक्रेता होते हैं।
  - id: economy-006
    topicId: money-and-banking
    level: easy
    en:
      stem: Which is the central bank of India?
      options: [Reserve Bank of India, Central Bank of India, State Bank of India, Union Bank of India]
      solution: The Reserve Bank, set up in 1935, issues currency and regulates banks. Despite its name, Central Bank of India is a commercial bank.
    hi:
      stem: भारत का केंद्रीय बैंक कौन-सा है?
      options: [भारतीय रिज़र्व बैंक, सेंट्रल बैंक ऑफ़ इंडिया, भारतीय स्टेट बैंक, यूनियन बैंक ऑफ़ इंडिया]
      solution: 1935 में स्थापित रिज़र्व बैंक मुद्रा जारी करता है और बैंकों का नियमन करता है। सेंट्रल बैंक ऑफ़ इंडिया एक वाणिज्यिक बैंक है।
  - id: economy-007
    topicId: money-and-banking
    level: easy
    en:
      stem: What is the direct exchange of goods for goods called?
      options: [Barter, Credit, Auction, Mortgage]
      solution: Barter works only when each side wants what the other offers. Money removes this need for a double coincidence of wants.
    hi:
      stem: वस्तु के बदले सीधे वस्तु का लेन-देन क्या कहलाता है?
      options: [वस्तु विनिमय, साख, नीलामी, बंधक]
      solution: यह तभी संभव है जब दोनों पक्षों को एक-दूसरे की वस्तु चाहिए। मुद्रा आवश्यकताओं के इस दोहरे संयोग की ज़रूरत समाप्त कर देती है।
  - id: economy-008
    topicId: money-and-banking
    level: easy
    en:
      stem: In digital payments, what does UPI stand for?
      options: [Unified Payments Interface, Universal Payments Interface, Unique Payment Identity, United Payments of India]
      solution: UPI moves money between bank accounts at once through a phone. The National Payments Corporation of India launched it in 2016.
    hi:
      stem: डिजिटल भुगतान में UPI का पूरा नाम क्या है?
      options: [यूनिफ़ाइड पेमेंट्स इंटरफ़ेस, यूनिवर्सल पेमेंट्स इंटरफ़ेस, यूनिक पेमेंट आइडेंटिटी, यूनाइटेड पेमेंट्स ऑफ़ इंडिया]
      solution: UPI से फ़ोन द्वारा बैंक खातों के बीच तुरंत पैसा भेजा जाता है। भारतीय राष्ट्रीय भुगतान निगम ने इसे 2016 में शुरू किया।
  - id: economy-009
    topicId: money-and-banking
    level: easy
    en:
      stem: Which body regulates India's stock markets?
      options: [SEBI, IRDAI, TRAI, SIDBI]
      solution: The Securities and Exchange Board of India protects investors in shares. IRDAI regulates insurance and TRAI telecom.
    hi:
      stem: भारत के शेयर बाज़ारों का नियमन कौन-सी संस्था करती है?
      options: [सेबी, इरडा, ट्राई, सिडबी]
      solution: भारतीय प्रतिभूति और विनिमय बोर्ड (सेबी) निवेशकों के हितों की रक्षा करता है। इरडा बीमा का और ट्राई दूरसंचार का नियामक है।
  - id: economy-010
    topicId: money-and-banking
    level: easy
    en:
      stem: Which bank account is meant for businesses with frequent transactions and normally earns no interest?
      options: [Current account, Savings account, Fixed deposit account, Recurring deposit account]
      solution: A current account allows any number of transactions and may offer an overdraft. The other accounts earn interest.
    hi:
      stem: कौन-सा बैंक खाता बार-बार लेन-देन करने वाले व्यापारियों के लिए होता है और सामान्यतः उस पर ब्याज नहीं मिलता?
      options: [चालू खाता, बचत खाता, सावधि जमा खाता, आवर्ती जमा खाता]
      solution: चालू खाते में कितने भी लेन-देन हो सकते हैं और ओवरड्राफ़्ट मिल सकता है। शेष खातों पर ब्याज मिलता है।
  - id: economy-011
    topicId: budget-tax-and-trade
    level: easy
    en:
      stem: Which of these is a direct tax?
      options: [Income tax, Customs duty, Excise duty, Goods and services tax]
      solution: The person who pays a direct tax also bears it. The other three are passed on to buyers in prices.
    hi:
      stem: इनमें से कौन-सा प्रत्यक्ष कर है?
      options: [आयकर, सीमा शुल्क, उत्पाद शुल्क, वस्तु एवं सेवा कर]
      solution: प्रत्यक्ष कर का भार उसी पर पड़ता है जो उसे चुकाता है। शेष तीनों का भार कीमतों के ज़रिए खरीदार पर चला जाता है।
  - id: economy-012
    topicId: budget-tax-and-trade
    level: easy
    en:
      stem: On which date does the Indian government's financial year begin?
      options: [1 April, 1 January, 1 February, 1 July]
      solution: The financial year runs from 1 April to 31 March. The Budget is presented before it begins.
    hi:
      stem: भारत सरकार का वित्त वर्ष किस तिथि से शुरू होता है?
      options: [1 अप्रैल, 1 जनवरी, 1 फ़रवरी, 1 जुलाई]
      solution: वित्त वर्ष 1 अप्रैल से 31 मार्च तक चलता है। बजट इसके शुरू होने से पहले पेश किया जाता है।
  - id: economy-013
    topicId: budget-tax-and-trade
    level: easy
    en:
      stem: In which year did the Goods and Services Tax come into force in India?
      options: ["2017", "2014", "2015", "2019"]
      solution: GST began on 1 July 2017. It replaced many indirect taxes, such as service tax and most state VAT.
    hi:
      stem: भारत में वस्तु एवं सेवा कर किस वर्ष लागू हुआ?
      options: ["2017", "2014", "2015", "2019"]
      solution: जीएसटी 1 जुलाई 2017 से लागू हुआ। इसने सेवा कर और अधिकांश राज्य वैट जैसे कई अप्रत्यक्ष करों की जगह ली।
  - id: economy-014
    topicId: budget-tax-and-trade
    level: easy
    en:
      stem: Which tax is charged on goods brought in from another country?
      options: [Customs duty, Stamp duty, Property tax, Corporation tax]
      solution: The Union levies customs duty at ports and borders. It raises revenue and can protect home industry.
    hi:
      stem: दूसरे देश से मँगाई गई वस्तुओं पर कौन-सा कर लगता है?
      options: [सीमा शुल्क, स्टांप शुल्क, संपत्ति कर, निगम कर]
      solution: केंद्र बंदरगाहों और सीमाओं पर सीमा शुल्क लेता है। इससे राजस्व मिलता है और घरेलू उद्योग को संरक्षण भी मिल सकता है।
  - id: economy-015
    topicId: budget-tax-and-trade
    level: easy
    en:
      stem: What does a country have when its imports of goods exceed its exports?
      options: [Trade deficit, Trade surplus, Revenue deficit, Budget surplus]
      solution: The balance of trade is exports minus imports. India's large oil imports usually keep it negative.
    hi:
      stem: जब किसी देश का वस्तु आयात उसके निर्यात से अधिक हो, तो यह स्थिति क्या कहलाती है?
      options: [व्यापार घाटा, व्यापार अधिशेष, राजस्व घाटा, बजट अधिशेष]
      solution: निर्यात में से आयात घटाने पर व्यापार संतुलन मिलता है। तेल के भारी आयात से भारत का संतुलन प्रायः ऋणात्मक रहता है।
  - id: economy-016
    topicId: planning-and-schemes
    level: easy
    en:
      stem: Who is called the father of the Green Revolution in India?
      options: [M. S. Swaminathan, Verghese Kurien, P. C. Mahalanobis, Homi Bhabha]
      solution: Swaminathan led the spread of high-yielding wheat in the 1960s. He worked with Norman Borlaug.
    hi:
      stem: भारत में हरित क्रांति का जनक किसे कहा जाता है?
      options: [एम. एस. स्वामीनाथन, वर्गीज़ कुरियन, पी. सी. महालनोबिस, होमी भाभा]
      solution: स्वामीनाथन ने 1960 के दशक में अधिक उपज वाले गेहूँ के प्रसार का नेतृत्व किया। उन्होंने नॉर्मन बोरलॉग के साथ काम किया।
  - id: economy-017
    topicId: planning-and-schemes
    level: easy
    en:
      stem: Operation Flood aimed to raise the output of what?
      options: [Milk, Fish, Rice, Oilseeds]
      solution: Begun in 1970, it linked village dairy cooperatives with city markets. Its result is called the White Revolution.
    hi:
      stem: ऑपरेशन फ़्लड का उद्देश्य किसका उत्पादन बढ़ाना था?
      options: [दूध, मछली, चावल, तिलहन]
      solution: 1970 में शुरू इस कार्यक्रम ने गाँवों की दुग्ध सहकारी समितियों को शहरी बाज़ारों से जोड़ा। इसे श्वेत क्रांति कहते हैं।
  - id: economy-018
    topicId: planning-and-schemes
    level: easy
    en:
      stem: Which body replaced the Planning Commission in 2015?
      options: [NITI Aayog, Finance Commission, National Development Council, Competition Commission]
      solution: NITI stands for National Institution for Transforming India. It advises on policy and is chaired by the Prime Minister.
    hi:
      stem: 2015 में योजना आयोग का स्थान किस संस्था ने लिया?
      options: [नीति आयोग, वित्त आयोग, राष्ट्रीय विकास परिषद, प्रतिस्पर्धा आयोग]
      solution: नीति आयोग का पूरा नाम राष्ट्रीय भारत परिवर्तन संस्थान है। यह नीतिगत सलाह देता है और इसके अध्यक्ष प्रधानमंत्री होते हैं।
  - id: economy-019
    topicId: planning-and-schemes
    level: easy
    en:
      stem: What does the Pradhan Mantri Ujjwala Yojana provide to poor households?
      options: [Cooking gas connections, Electricity connections, Piped water connections, Health insurance cards]
      solution: Launched in 2016, it gives LPG connections in the names of women. It aims to replace smoky fuels such as firewood.
    hi:
      stem: प्रधानमंत्री उज्ज्वला योजना में गरीब परिवारों को क्या दिया जाता है?
      options: [रसोई गैस कनेक्शन, बिजली कनेक्शन, नल से जल का कनेक्शन, स्वास्थ्य बीमा कार्ड]
      solution: 2016 में शुरू इस योजना में महिलाओं के नाम पर एलपीजी कनेक्शन मिलता है। इसका उद्देश्य लकड़ी जैसे धुएँ वाले ईंधन को हटाना है।
  - id: economy-020
    topicId: planning-and-schemes
    level: easy
    en:
      stem: In which year did India's First Five Year Plan begin?
      options: ["1951", "1947", "1950", "1956"]
      solution: The plan ran from 1951 to 1956 and put farming and irrigation first. The Planning Commission had been set up in 1950.
    hi:
      stem: भारत की पहली पंचवर्षीय योजना किस वर्ष शुरू हुई?
      options: ["1951", "1947", "1950", "1956"]
      solution: यह योजना 1951 से 1956 तक चली और इसमें कृषि व सिंचाई को प्राथमिकता मिली। योजना आयोग 1950 में बना था।
  - id: economy-021
    topicId: economic-concepts
    level: medium
    en:
      stem: Six people work on a farm where three could produce the same output. What kind of unemployment is this?
      options: [Disguised, Seasonal, Frictional, Cyclical]
      solution: The extra workers seem employed but add nothing to output. This is common on Indian family farms.
    hi:
      stem: एक खेत में छह लोग काम करते हैं, जबकि तीन से भी उतना ही उत्पादन हो सकता है। यह कैसी बेरोज़गारी है?
      options: [प्रच्छन्न, मौसमी, घर्षणात्मक, चक्रीय]
      solution: अतिरिक्त लोग काम में लगे दिखते हैं, पर उत्पादन नहीं बढ़ाते। भारत की पारिवारिक खेती में यह आम है।
  - id: economy-022
    topicId: economic-concepts
    level: medium
    en:
      stem: What is subtracted from gross domestic product to get net domestic product?
      options: [Depreciation, Indirect taxes, Subsidies, Imports]
      solution: Depreciation is the wear and tear of machines and buildings. It is always the difference between a gross and a net product.
    hi:
      stem: निवल घरेलू उत्पाद पाने के लिए सकल घरेलू उत्पाद में से क्या घटाया जाता है?
      options: [मूल्यह्रास, अप्रत्यक्ष कर, सब्सिडी, आयात]
      solution: मूल्यह्रास मशीनों और भवनों की घिसावट है। सकल और निवल उत्पाद का अंतर सदा यही होता है।
  - id: economy-023
    topicId: economic-concepts
    level: medium
    en:
      stem: Which of these pairs are complementary goods?
      options: [Car and petrol, Tea and coffee, Rice and wheat, Butter and margarine]
      solution: Complements are used together, so dearer petrol lowers the demand for cars. The other pairs are substitutes.
    hi:
      stem: इनमें से कौन-सा युग्म पूरक वस्तुओं का है?
      options: [कार और पेट्रोल, चाय और कॉफ़ी, चावल और गेहूँ, मक्खन और मार्जरीन]
      solution: पूरक वस्तुएँ साथ प्रयोग होती हैं, इसलिए पेट्रोल महँगा होने पर कारों की माँग घटती है। शेष युग्म स्थानापन्न वस्तुओं के हैं।
  - id: economy-024
    topicId: economic-concepts
    level: medium
    en:
      stem: What is the value of the next best alternative that is given up called?
      options: [Opportunity cost, Marginal cost, Sunk cost, Average variable cost]
      solution: Resources are scarce, so each choice rules out another. A farmer who sows wheat gives up the gram that the field could have grown.
    hi:
      stem: छोड़े गए अगले सर्वोत्तम विकल्प का मूल्य क्या कहलाता है?
      options: [अवसर लागत, सीमांत लागत, डूबी लागत, औसत परिवर्ती लागत]
      solution: संसाधन सीमित हैं, इसलिए हर चुनाव में कुछ छोड़ना पड़ता है। गेहूँ बोने वाला किसान उसी खेत में हो सकने वाला चना छोड़ता है।
  - id: economy-025
    topicId: economic-concepts
    level: medium
    en:
      stem: Which of these is NOT a part of the Human Development Index?
      options: [Unemployment rate, Life expectancy, Years of schooling, Income per person]
      solution: The index combines health, education and income. Mahbub ul Haq developed it, drawing on the ideas of Amartya Sen.
    hi:
      stem: इनमें से कौन-सा मानव विकास सूचकांक का घटक नहीं है?
      options: [बेरोज़गारी दर, जीवन प्रत्याशा, स्कूली शिक्षा के वर्ष, प्रति व्यक्ति आय]
      solution: इस सूचकांक में स्वास्थ्य, शिक्षा और आय शामिल हैं। इसे महबूब उल हक ने अमर्त्य सेन के विचारों के आधार पर बनाया।
  - id: economy-026
    topicId: money-and-banking
    level: medium
    en:
      stem: At which rate does the RBI lend to banks for short periods against government securities?
      options: [Repo rate, Reverse repo rate, Base rate, Call money rate]
      solution: The repo rate is the RBI's main policy rate. The reverse repo rate applies when banks place money with the RBI.
    hi:
      stem: रिज़र्व बैंक सरकारी प्रतिभूतियों के बदले बैंकों को अल्पकालिक ऋण किस दर पर देता है?
      options: [रेपो दर, रिवर्स रेपो दर, आधार दर, कॉल मनी दर]
      solution: रेपो दर रिज़र्व बैंक की मुख्य नीतिगत दर है। रिवर्स रेपो दर तब लागू होती है जब बैंक उसके पास धन रखते हैं।
  - id: economy-027
    topicId: money-and-banking
    level: medium
    en:
      stem: How many banks were nationalised in July 1969?
      options: ["14", "6", "10", "20"]
      solution: The government took over 14 large banks to carry credit to farms and villages. Another 6 followed in 1980.
    hi:
      stem: जुलाई 1969 में कितने बैंकों का राष्ट्रीयकरण हुआ?
      options: ["14", "6", "10", "20"]
      solution: खेती और गाँवों तक ऋण पहुँचाने के लिए सरकार ने 14 बड़े बैंक अपने हाथ में लिए। 1980 में 6 और बैंकों का राष्ट्रीयकरण हुआ।
  - id: economy-028
    topicId: money-and-banking
    level: medium
    en:
      stem: Whose signature appears on the one-rupee note?
      options: [Finance Secretary, RBI Governor, Finance Minister, Cabinet Secretary]
      solution: The Government of India issues the one-rupee note and all coins. Other notes are issued by the RBI and signed by its Governor.
    hi:
      stem: एक रुपये के नोट पर किसके हस्ताक्षर होते हैं?
      options: [वित्त सचिव, आरबीआई गवर्नर, वित्त मंत्री, कैबिनेट सचिव]
      solution: एक रुपये का नोट और सभी सिक्के भारत सरकार जारी करती है। शेष नोट रिज़र्व बैंक जारी करता है और उन पर गवर्नर के हस्ताक्षर होते हैं।
  - id: economy-029
    topicId: money-and-banking
    level: medium
    en:
      stem: Which is the apex institution for farm and rural credit?
      options: [NABARD, SIDBI, EXIM Bank, NHB]
      solution: NABARD, set up in 1982, refinances cooperative and regional rural banks. SIDBI serves small industry.
    hi:
      stem: कृषि और ग्रामीण ऋण की शीर्ष संस्था कौन-सी है?
      options: [नाबार्ड, सिडबी, एक्ज़िम बैंक, एनएचबी]
      solution: 1982 में बना नाबार्ड सहकारी और क्षेत्रीय ग्रामीण बैंकों को पुनर्वित्त देता है। सिडबी लघु उद्योगों के लिए है।
  - id: economy-030
    topicId: money-and-banking
    level: medium
    en:
      stem: Which bank became the State Bank of India in 1955?
      options: [Imperial Bank of India, Oudh Commercial Bank, Bank of Hindostan, General Bank of India]
      solution: The Imperial Bank had been formed in 1921 by merging the presidency banks of Bengal, Bombay and Madras.
    hi:
      stem: 1955 में कौन-सा बैंक भारतीय स्टेट बैंक बना?
      options: [इंपीरियल बैंक ऑफ़ इंडिया, अवध कमर्शियल बैंक, बैंक ऑफ़ हिंदुस्तान, जनरल बैंक ऑफ़ इंडिया]
      solution: इंपीरियल बैंक 1921 में बंगाल, बंबई और मद्रास के प्रेसीडेंसी बैंकों को मिलाकर बना था।
  - id: economy-031
    topicId: budget-tax-and-trade
    level: medium
    en:
      stem: Which deficit shows the government's total need to borrow in a year?
      options: [Fiscal deficit, Revenue deficit, Primary deficit, Current account deficit]
      solution: The fiscal deficit is total spending minus all receipts other than borrowing. It is usually stated as a share of GDP.
    hi:
      stem: कौन-सा घाटा सरकार की वर्ष भर की कुल उधार आवश्यकता बताता है?
      options: [राजकोषीय घाटा, राजस्व घाटा, प्राथमिक घाटा, चालू खाते का घाटा]
      solution: कुल व्यय में से उधार को छोड़कर सभी प्राप्तियाँ घटाने पर राजकोषीय घाटा मिलता है। इसे प्रायः जीडीपी के प्रतिशत में बताते हैं।
  - id: economy-032
    topicId: budget-tax-and-trade
    level: medium
    en:
      stem: What is the government's sale of its shares in a public enterprise called?
      options: [Disinvestment, Nationalisation, Devaluation, Demonetisation]
      solution: Disinvestment raises money and can bring in private management. Nationalisation is the opposite step.
    hi:
      stem: सरकार द्वारा सार्वजनिक उपक्रम में अपनी हिस्सेदारी बेचना क्या कहलाता है?
      options: [विनिवेश, राष्ट्रीयकरण, अवमूल्यन, विमुद्रीकरण]
      solution: विनिवेश से धन मिलता है और निजी प्रबंधन भी आ सकता है। राष्ट्रीयकरण इसका उलटा कदम है।
  - id: economy-033
    topicId: budget-tax-and-trade
    level: medium
    en:
      stem: Who presented the first budget of independent India?
      options: [R. K. Shanmukham Chetty, T. T. Krishnamachari, C. D. Deshmukh, John Matthai]
      solution: Chetty presented it on 26 November 1947. John Matthai later presented the first budget of the Republic.
    hi:
      stem: स्वतंत्र भारत का पहला बजट किसने पेश किया?
      options: [आर. के. षण्मुखम चेट्टी, टी. टी. कृष्णमाचारी, सी. डी. देशमुख, जॉन मथाई]
      solution: चेट्टी ने इसे 26 नवंबर 1947 को पेश किया। बाद में गणतंत्र का पहला बजट जॉन मथाई ने पेश किया।
  - id: economy-034
    topicId: budget-tax-and-trade
    level: medium
    en:
      stem: What is a tax called whose rate rises as income rises?
      options: [Progressive tax, Regressive tax, Proportional tax, Lump-sum tax]
      solution: A progressive tax takes a larger share from the rich, as income tax slabs do. A proportional tax has one rate for all.
    hi:
      stem: आय बढ़ने के साथ जिस कर की दर बढ़ती है, वह क्या कहलाता है?
      options: [प्रगतिशील कर, प्रतिगामी कर, आनुपातिक कर, एकमुश्त कर]
      solution: आयकर के स्लैब की तरह प्रगतिशील कर धनी लोगों से बड़ा हिस्सा लेता है। आनुपातिक कर में सबके लिए एक दर होती है।
  - id: economy-035
    topicId: budget-tax-and-trade
    level: medium
    en:
      stem: Who chairs the GST Council?
      options: [Union Finance Minister, Prime Minister, Governor of the RBI, Union Revenue Secretary]
      solution: The Union Finance Minister chairs it, and each state sends a minister. It recommends GST rates and exemptions.
    hi:
      stem: जीएसटी परिषद का अध्यक्ष कौन होता है?
      options: [केंद्रीय वित्त मंत्री, प्रधानमंत्री, आरबीआई का गवर्नर, केंद्रीय राजस्व सचिव]
      solution: केंद्रीय वित्त मंत्री इसका अध्यक्ष होता है और हर राज्य का एक मंत्री सदस्य होता है। यह जीएसटी की दरों और छूटों की सिफ़ारिश करती है।
  - id: economy-036
    topicId: planning-and-schemes
    level: medium
    en:
      stem: Which Five Year Plan followed the Mahalanobis model of heavy industry?
      options: [Second, First, Fourth, Seventh]
      solution: The Second Plan, from 1956 to 1961, built steel and machine industries in the public sector. The First Plan drew on the Harrod-Domar model.
    hi:
      stem: कौन-सी पंचवर्षीय योजना भारी उद्योगों के महालनोबिस मॉडल पर आधारित थी?
      options: [दूसरी, पहली, चौथी, सातवीं]
      solution: 1956 से 1961 की दूसरी योजना में सार्वजनिक क्षेत्र में इस्पात और मशीन उद्योग लगे। पहली योजना हैरड-डोमर मॉडल पर आधारित थी।
  - id: economy-037
    topicId: planning-and-schemes
    level: medium
    en:
      stem: Who was the Finance Minister when the economic reforms of July 1991 were launched?
      options: [Manmohan Singh, Yashwant Sinha, Pranab Mukherjee, P. Chidambaram]
      solution: Manmohan Singh served under Prime Minister Narasimha Rao. The reforms are summed up as liberalisation, privatisation and globalisation.
    hi:
      stem: जुलाई 1991 के आर्थिक सुधार शुरू होने के समय वित्त मंत्री कौन थे?
      options: [मनमोहन सिंह, यशवंत सिन्हा, प्रणब मुखर्जी, पी. चिदंबरम]
      solution: मनमोहन सिंह प्रधानमंत्री नरसिंह राव की सरकार में वित्त मंत्री थे। इन सुधारों को उदारीकरण, निजीकरण और वैश्वीकरण कहा जाता है।
  - id: economy-038
    topicId: planning-and-schemes
    level: medium
    en:
      stem: How many days of work a year did the rural employment guarantee Act of 2005 promise each household?
      options: ["100", "60", "150", "200"]
      solution: The Act, later named after Mahatma Gandhi, promised 100 days of unskilled work. An allowance was due if no work was given in 15 days.
    hi:
      stem: 2005 के ग्रामीण रोज़गार गारंटी अधिनियम में हर परिवार को वर्ष में कितने दिन के काम की गारंटी दी गई थी?
      options: ["100", "60", "150", "200"]
      solution: बाद में मनरेगा कहलाए इस अधिनियम ने 100 दिन के अकुशल काम की गारंटी दी। 15 दिन में काम न मिलने पर भत्ते का प्रावधान था।
  - id: economy-039
    topicId: planning-and-schemes
    level: medium
    en:
      stem: What is the main aim of the Pradhan Mantri Jan Dhan Yojana?
      options: [Bank accounts for the unbanked, Pensions for informal workers, Cheap loans for rural housing, Insurance against crop failure]
      solution: Launched in 2014, it offers accounts with no minimum balance and a RuPay card. Benefits can then be paid straight into them.
    hi:
      stem: प्रधानमंत्री जन धन योजना का मुख्य उद्देश्य क्या है?
      options: [बैंकिंग से वंचितों के खाते खोलना, असंगठित श्रमिकों को पेंशन देना, ग्रामीण आवास के लिए सस्ता ऋण देना, फ़सल के नुकसान का बीमा करना]
      solution: 2014 में शुरू इस योजना में बिना न्यूनतम शेष वाला खाता और रुपे कार्ड मिलता है। सरकारी लाभ सीधे इन खातों में भेजे जा सकते हैं।
  - id: economy-040
    topicId: planning-and-schemes
    level: medium
    en:
      stem: Which body recommends minimum support prices for crops?
      options: [CACP, FCI, NAFED, ICAR]
      solution: The Commission for Agricultural Costs and Prices recommends them, and the Union government decides. The FCI buys and stores grain.
    hi:
      stem: फ़सलों के न्यूनतम समर्थन मूल्य की सिफ़ारिश कौन-सी संस्था करती है?
      options: [सीएसीपी, एफ़सीआई, नैफ़ेड, आईसीएआर]
      solution: कृषि लागत एवं मूल्य आयोग (सीएसीपी) सिफ़ारिश करता है और निर्णय केंद्र सरकार लेती है। भारतीय खाद्य निगम अनाज की खरीद और भंडारण करता है।
  - id: economy-041
    topicId: economic-concepts
    level: hard
    en:
      stem: What does the Gini coefficient measure?
      options: [Inequality of income, Growth of real output, Elasticity of demand, Openness to trade]
      solution: It is derived from the Lorenz curve. A value of 0 means perfect equality, and 1 means that one person has all the income.
    hi:
      stem: गिनी गुणांक क्या मापता है?
      options: [आय की असमानता, वास्तविक उत्पादन की वृद्धि, माँग की लोच, व्यापार का खुलापन]
      solution: यह लॉरेंज़ वक्र से निकाला जाता है। 0 का अर्थ पूर्ण समानता है और 1 का अर्थ है कि सारी आय एक व्यक्ति के पास है।
  - id: economy-042
    topicId: economic-concepts
    level: hard
    en:
      stem: The Phillips curve relates inflation to what?
      options: [Unemployment, Tax revenue, Exchange rate, Household saving]
      solution: It shows that in the short run lower unemployment tends to come with higher inflation. The Laffer curve relates tax rates to revenue.
    hi:
      stem: फ़िलिप्स वक्र मुद्रास्फीति का संबंध किससे दिखाता है?
      options: [बेरोज़गारी, कर राजस्व, विनिमय दर, घरेलू बचत]
      solution: इसके अनुसार अल्पकाल में बेरोज़गारी घटने पर मुद्रास्फीति बढ़ती है। लाफ़र वक्र कर की दर और राजस्व का संबंध दिखाता है।
  - id: economy-043
    topicId: economic-concepts
    level: hard
    en:
      stem: What is a good called if demand for it falls when incomes rise?
      options: [Inferior good, Normal good, Public good, Veblen good]
      solution: Better-off buyers switch from an inferior good to costlier substitutes. Its income elasticity of demand is negative.
    hi:
      stem: आय बढ़ने पर जिस वस्तु की माँग घट जाती है, वह क्या कहलाती है?
      options: [निम्नस्तरीय वस्तु, सामान्य वस्तु, सार्वजनिक वस्तु, वेब्लेन वस्तु]
      solution: आय बढ़ने पर लोग निम्नस्तरीय वस्तु छोड़कर महँगे विकल्प अपनाते हैं। इसकी माँग की आय लोच ऋणात्मक होती है।
  - id: economy-044
    topicId: economic-concepts
    level: hard
    en:
      stem: When total utility is at its maximum, what is marginal utility?
      options: [Zero, Negative, At its maximum, Equal to average utility]
      solution: Total utility rises as long as each extra unit adds something. It peaks when the addition is zero and falls after that.
    hi:
      stem: जब कुल उपयोगिता अधिकतम होती है, तब सीमांत उपयोगिता कितनी होती है?
      options: [शून्य, ऋणात्मक, अधिकतम, औसत उपयोगिता के बराबर]
      solution: जब तक हर अतिरिक्त इकाई कुछ जोड़ती है, कुल उपयोगिता बढ़ती है। यह वृद्धि शून्य होने पर वह अधिकतम होती है और फिर घटती है।
  - id: economy-045
    topicId: economic-concepts
    level: hard
    en:
      stem: Which of these is left out when national income is calculated?
      options: [Old-age assistance from the state, Rent value of an owner's own house, Salary of a government teacher, Commission earned by a property broker]
      solution: Old-age assistance is a transfer payment, made with no production in return. The other three reflect services produced in the year.
    hi:
      stem: राष्ट्रीय आय की गणना में इनमें से किसे शामिल नहीं किया जाता?
      options: [सरकार से मिली वृद्धावस्था सहायता, स्वयं के मकान का आरोपित किराया, सरकारी शिक्षक का वेतन, संपत्ति के दलाल को मिला कमीशन]
      solution: वृद्धावस्था सहायता अंतरण भुगतान है, जिसके बदले कोई उत्पादन नहीं होता। शेष तीनों वर्ष में उत्पादित सेवाओं से जुड़े हैं।
  - id: economy-046
    topicId: money-and-banking
    level: hard
    en:
      stem: Which measure of money supply is commonly called broad money in India?
      options: [M3, M1, M0, M2]
      solution: M3 is M1 plus time deposits with banks. M1 is narrow money, and M0 is reserve money.
    hi:
      stem: भारत में मुद्रा आपूर्ति की किस माप को सामान्यतः व्यापक मुद्रा कहते हैं?
      options: [M3, M1, M0, M2]
      solution: M1 में बैंकों की सावधि जमाएँ जोड़ने पर M3 मिलता है। M1 संकुचित मुद्रा और M0 आरक्षित मुद्रा है।
  - id: economy-047
    topicId: money-and-banking
    level: hard
    en:
      stem: A bank's ordinary term loan becomes a non-performing asset when it is overdue for more than how long?
      options: [90 days, 30 days, 60 days, 180 days]
      solution: The limit is 90 days for interest or principal. Crop loans follow crop seasons instead.
    hi:
      stem: बैंक का सामान्य सावधि ऋण कितने समय से अधिक बकाया रहने पर अनर्जक आस्ति (एनपीए) बन जाता है?
      options: [90 दिन, 30 दिन, 60 दिन, 180 दिन]
      solution: ब्याज या मूलधन के लिए यह सीमा 90 दिन है। फ़सल ऋणों में फ़सल के मौसम के अनुसार गणना होती है।
  - id: economy-048
    topicId: money-and-banking
    level: hard
    en:
      stem: Which of these is a qualitative tool of credit control?
      options: [Margin requirement, Cash reserve ratio, Open market operations, Bank rate]
      solution: Margins steer credit towards or away from particular uses. The other tools change the total amount of credit.
    hi:
      stem: इनमें से कौन-सा साख नियंत्रण का गुणात्मक उपाय है?
      options: [मार्जिन आवश्यकता, नकद आरक्षित अनुपात, खुले बाज़ार की क्रियाएँ, बैंक दर]
      solution: मार्जिन बदलकर विशेष कार्यों के लिए ऋण बढ़ाया या घटाया जाता है। शेष उपाय ऋण की कुल मात्रा बदलते हैं।
  - id: economy-049
    topicId: money-and-banking
    level: hard
    en:
      stem: Which of these is a money market instrument?
      options: [Commercial paper, Equity share, Preference share, Ten-year debenture]
      solution: The money market deals in funds for up to a year. Commercial paper is a company's unsecured short-term note.
    hi:
      stem: इनमें से कौन-सा मुद्रा बाज़ार का प्रपत्र है?
      options: [वाणिज्यिक पत्र, इक्विटी शेयर, अधिमान शेयर, दस वर्षीय ऋणपत्र]
      solution: मुद्रा बाज़ार में एक वर्ष तक की अवधि का लेन-देन होता है। वाणिज्यिक पत्र कंपनी का अल्पकालिक गैर-जमानती वचनपत्र है।
  - id: economy-050
    topicId: money-and-banking
    level: hard
    en:
      stem: Which commission recommended setting up the Reserve Bank of India?
      options: [Hilton Young Commission, Chamberlain Commission, Welby Commission, Islington Commission]
      solution: This Royal Commission on Indian Currency and Finance reported in 1926. The RBI Act followed in 1934.
    hi:
      stem: भारतीय रिज़र्व बैंक की स्थापना की सिफ़ारिश किस आयोग ने की?
      options: [हिल्टन यंग आयोग, चेंबरलेन आयोग, वेल्बी आयोग, इस्लिंगटन आयोग]
      solution: भारतीय मुद्रा और वित्त पर इस शाही आयोग ने 1926 में रिपोर्ट दी। इसके बाद 1934 में रिज़र्व बैंक अधिनियम बना।
  - id: economy-051
    topicId: budget-tax-and-trade
    level: hard
    en:
      stem: Which of these is a capital receipt of the government?
      options: [Recovery of loans, Interest received on loans, Dividends from public firms, Fees and fines]
      solution: A capital receipt creates a liability or reduces an asset. Recovering a loan reduces an asset, while interest on it is revenue.
    hi:
      stem: इनमें से कौन-सी सरकार की पूँजीगत प्राप्ति है?
      options: [ऋणों की वसूली, ऋणों पर मिला ब्याज, सरकारी कंपनियों से लाभांश, शुल्क और जुर्माने]
      solution: पूँजीगत प्राप्ति से देनदारी बनती है या परिसंपत्ति घटती है। ऋण की वसूली से परिसंपत्ति घटती है, जबकि उसका ब्याज राजस्व प्राप्ति है।
  - id: economy-052
    topicId: budget-tax-and-trade
    level: hard
    en:
      stem: Which of these is constitutionally excluded from GST?
      options: [Alcohol for drinking, Tobacco products, Aerated soft drinks, Gold jewellery]
      solution: The Constitution's definition of GST leaves out liquor for human consumption. States tax it through excise duty and VAT.
    hi:
      stem: इनमें से किसे संविधान द्वारा जीएसटी से बाहर रखा गया है?
      options: [पीने की शराब, तंबाकू उत्पाद, वातित शीतल पेय, सोने के आभूषण]
      solution: संविधान में जीएसटी की परिभाषा से मानव उपभोग की शराब बाहर है। राज्य इस पर आबकारी शुल्क और वैट लगाते हैं।
  - id: economy-053
    topicId: budget-tax-and-trade
    level: hard
    en:
      stem: What is exporting goods below their normal price in the home market called?
      options: [Dumping, Hedging, Arbitrage, Hoarding]
      solution: Dumping can injure producers in the importing country. That country may respond with an anti-dumping duty.
    hi:
      stem: वस्तुओं को घरेलू बाज़ार की सामान्य कीमत से कम पर निर्यात करना क्या कहलाता है?
      options: [डंपिंग, हेजिंग, आर्बिट्राज, जमाखोरी]
      solution: डंपिंग से आयातक देश के उत्पादकों को हानि हो सकती है। वह देश जवाब में डंपिंग-रोधी शुल्क लगा सकता है।
  - id: economy-054
    topicId: budget-tax-and-trade
    level: hard
    en:
      stem: Which law of 2003 set targets for reducing the Union government's deficits?
      options: [FRBM Act, SARFAESI Act, FEMA, MRTP Act]
      solution: The Fiscal Responsibility and Budget Management Act requires deficit targets and yearly statements to Parliament. FEMA governs foreign exchange.
    hi:
      stem: 2003 के किस कानून ने केंद्र सरकार के घाटे कम करने के लक्ष्य तय किए?
      options: [एफ़आरबीएम अधिनियम, सरफ़ेसी अधिनियम, फ़ेमा, एमआरटीपी अधिनियम]
      solution: राजकोषीय उत्तरदायित्व और बजट प्रबंधन अधिनियम घाटे के लक्ष्य और संसद में वार्षिक विवरण अनिवार्य करता है। फ़ेमा विदेशी मुद्रा का कानून है।
  - id: economy-055
    topicId: budget-tax-and-trade
    level: hard
    en:
      stem: What is the fall in private investment caused by heavy government borrowing called?
      options: [Crowding out, Fiscal drag, Liquidity trap, Pump priming]
      solution: Government borrowing competes for savings and pushes up interest rates. Private firms then borrow and invest less.
    hi:
      stem: सरकार के भारी उधार से निजी निवेश में आने वाली कमी क्या कहलाती है?
      options: [क्राउडिंग आउट, फ़िस्कल ड्रैग, तरलता जाल, पंप प्राइमिंग]
      solution: सरकारी उधार से बचत के लिए होड़ बढ़ती है और ब्याज दरें चढ़ती हैं। तब निजी कंपनियाँ कम उधार लेती और कम निवेश करती हैं।
  - id: economy-056
    topicId: planning-and-schemes
    level: hard
    en:
      stem: Which years are known as the Plan Holiday?
      options: [1966 to 1969, 1961 to 1964, 1974 to 1977, 1985 to 1988]
      solution: Wars and drought upset the Third Plan, so three annual plans followed it. The Fourth Plan began in 1969.
    hi:
      stem: किस अवधि को ‘योजना अवकाश’ कहा जाता है?
      options: [1966 से 1969, 1961 से 1964, 1974 से 1977, 1985 से 1988]
      solution: युद्धों और सूखे से तीसरी योजना बिगड़ी, इसलिए उसके बाद तीन वार्षिक योजनाएँ चलीं। चौथी योजना 1969 में शुरू हुई।
  - id: economy-057
    topicId: planning-and-schemes
    level: hard
    en:
      stem: The expert group under Suresh Tendulkar dealt with which subject?
      options: [Estimating poverty, Reforming direct taxes, Regulating insurance, Pricing petroleum]
      solution: Its report of 2009 moved the poverty line away from calories alone. It counted spending on health and education too.
    hi:
      stem: सुरेश तेंदुलकर की अध्यक्षता वाले विशेषज्ञ समूह का विषय क्या था?
      options: [गरीबी का आकलन, प्रत्यक्ष करों में सुधार, बीमा का नियमन, पेट्रोलियम का मूल्य निर्धारण]
      solution: इसकी 2009 की रिपोर्ट ने गरीबी रेखा को केवल कैलोरी के आधार से हटाया। इसमें स्वास्थ्य और शिक्षा का खर्च भी जोड़ा गया।
  - id: economy-058
    topicId: planning-and-schemes
    level: hard
    en:
      stem: Shishu, Kishore and Tarun are loan categories under which scheme?
      options: [PM Mudra Yojana, Stand-Up India, PM SVANidhi, Kisan Credit Card]
      solution: Mudra, launched in 2015, gives small businesses loans without collateral. Shishu is the smallest category.
    hi:
      stem: शिशु, किशोर और तरुण किस योजना की ऋण श्रेणियाँ हैं?
      options: [पीएम मुद्रा योजना, स्टैंड-अप इंडिया, पीएम स्वनिधि, किसान क्रेडिट कार्ड]
      solution: 2015 में शुरू मुद्रा योजना छोटे कारोबारों को बिना गिरवी ऋण देती है। शिशु सबसे छोटी श्रेणी है।
  - id: economy-059
    topicId: planning-and-schemes
    level: hard
    en:
      stem: Which census year is called the ‘year of the great divide’ in India's population history?
      options: ["1921", "1901", "1951", "1971"]
      solution: The population fell slightly in the decade to 1921, largely through influenza. It has risen in every census since.
    hi:
      stem: भारत के जनसंख्या इतिहास में किस जनगणना वर्ष को ‘महान विभाजक वर्ष’ कहते हैं?
      options: ["1921", "1901", "1951", "1971"]
      solution: 1921 तक के दशक में मुख्यतः इन्फ़्लुएंज़ा से जनसंख्या थोड़ी घटी। उसके बाद हर जनगणना में यह बढ़ी है।
  - id: economy-060
    topicId: planning-and-schemes
    level: hard
    en:
      stem: Which Industrial Policy Resolution sorted industries into Schedules A, B and a residual private group?
      options: [That of 1956, That of 1948, That of 1977, That of 1980]
      solution: The 1956 resolution kept 17 industries for the state in Schedule A. It is called the economic constitution of India.
    hi:
      stem: किस औद्योगिक नीति प्रस्ताव ने उद्योगों को अनुसूची A, अनुसूची B और शेष निजी वर्ग में बाँटा?
      options: [1956 का प्रस्ताव, 1948 का प्रस्ताव, 1977 का प्रस्ताव, 1980 का प्रस्ताव]
      solution: 1956 के प्रस्ताव ने अनुसूची A के 17 उद्योग सरकार के लिए रखे। इसे भारत का आर्थिक संविधान कहा जाता है।
  - id: economy-061
    topicId: economic-concepts
    level: advanced
    en:
      stem: GDP at market prices is ₹900 crore, depreciation ₹60 crore, net indirect taxes ₹80 crore and net factor income from abroad minus ₹10 crore. What is NNP at factor cost?
      options: [₹750 crore, ₹770 crore, ₹830 crore, ₹910 crore]
      solution: Add net factor income from abroad, then remove depreciation and net indirect taxes. So 900 − 10 − 60 − 80 = 750.
    hi:
      stem: बाज़ार कीमत पर जीडीपी ₹900 करोड़, मूल्यह्रास ₹60 करोड़, निवल अप्रत्यक्ष कर ₹80 करोड़ और विदेश से निवल साधन आय ऋणात्मक ₹10 करोड़ है। साधन लागत पर निवल राष्ट्रीय उत्पाद कितना है?
      options: [₹750 करोड़, ₹770 करोड़, ₹830 करोड़, ₹910 करोड़]
      solution: विदेश से निवल साधन आय जोड़कर मूल्यह्रास और निवल अप्रत्यक्ष कर घटाते हैं। अतः 900 − 10 − 60 − 80 = 750।
  - id: economy-062
    topicId: economic-concepts
    level: advanced
    en:
      stem: In a simple economy the marginal propensity to consume is 0.8. By how much does income rise if investment rises by ₹200 crore?
      options: [₹1000 crore, ₹160 crore, ₹250 crore, ₹1600 crore]
      solution: The multiplier is 1 ÷ (1 − 0.8) = 5. Income therefore rises by 5 × 200 = 1000 crore rupees.
    hi:
      stem: एक सरल अर्थव्यवस्था में सीमांत उपभोग प्रवृत्ति 0.8 है। निवेश ₹200 करोड़ बढ़ने पर आय कितनी बढ़ेगी?
      options: [₹1000 करोड़, ₹160 करोड़, ₹250 करोड़, ₹1600 करोड़]
      solution: गुणक 1 ÷ (1 − 0.8) = 5 है। अतः आय 5 × 200 = 1000 करोड़ रुपये बढ़ेगी।
  - id: economy-063
    topicId: economic-concepts
    level: advanced
    en:
      stem: |-
        Which of these statements on perfect competition is or are correct?
        1. Each firm sets its own price.
        2. The products of all firms are identical.
        3. A firm's marginal revenue equals the price.
      options: [2 and 3 only, 2 only, 1 and 2 only, 1 and 3 only]
      solution: With many sellers of an identical product, each firm takes the market price as given. Every extra unit sold then adds exactly that price.
    hi:
      stem: |-
        पूर्ण प्रतियोगिता के बारे में कौन-सा/से कथन सही है/हैं?
        1. हर फ़र्म अपनी कीमत स्वयं तय करती है।
        2. सभी फ़र्मों के उत्पाद समरूप होते हैं।
        3. फ़र्म का सीमांत आगम कीमत के बराबर होता है।
      options: [केवल 2 और 3, केवल 2, केवल 1 और 2, केवल 1 और 3]
      solution: समरूप वस्तु के अनेक विक्रेता होने से हर फ़र्म बाज़ार कीमत स्वीकार करती है। इसलिए हर अतिरिक्त इकाई से ठीक उतना ही आगम जुड़ता है।
  - id: economy-064
    topicId: economic-concepts
    level: advanced
    en:
      stem: |-
        Assertion (A): Unexpected inflation benefits people who have borrowed at a fixed rate.
        Reason (R): Inflation raises the purchasing power of money.
      options: [A is true but R is false, Both are true and R explains A, Both are true but R does not explain A, A is false but R is true]
      solution: Inflation lowers the purchasing power of money. Borrowers gain because they repay in rupees that are worth less, and lenders lose.
    hi:
      stem: |-
        अभिकथन (A): अप्रत्याशित मुद्रास्फीति से स्थिर ब्याज दर पर ऋण लेने वालों को लाभ होता है।
        कारण (R): मुद्रास्फीति से मुद्रा की क्रय शक्ति बढ़ती है।
      options: [A सही है पर R गलत है, दोनों सही हैं और R से A की व्याख्या होती है, दोनों सही हैं पर R से A की व्याख्या नहीं होती, A गलत है पर R सही है]
      solution: मुद्रास्फीति से क्रय शक्ति घटती है। ऋणी कम मूल्य वाले रुपयों में ऋण चुकाता है, इसलिए उसे लाभ और ऋणदाता को हानि होती है।
  - id: economy-065
    topicId: economic-concepts
    level: advanced
    en:
      stem: A good's price rises by 10% and the quantity demanded falls by 4%. Which conclusion is correct?
      options: [Demand is inelastic and spending on it rises, Demand is inelastic and spending on it falls, Demand is elastic and spending on it rises, Demand is elastic and spending on it falls]
      solution: Elasticity is 4 ÷ 10 = 0.4, which is below 1. The price rise outweighs the fall in quantity, so total spending goes up.
    hi:
      stem: किसी वस्तु की कीमत 10% बढ़ने पर माँगी गई मात्रा 4% घटती है। कौन-सा निष्कर्ष सही है?
      options: [माँग बेलोचदार है और कुल व्यय बढ़ता है, माँग बेलोचदार है और कुल व्यय घटता है, माँग लोचदार है और कुल व्यय बढ़ता है, माँग लोचदार है और कुल व्यय घटता है]
      solution: लोच 4 ÷ 10 = 0.4 है, जो 1 से कम है। कीमत की वृद्धि मात्रा की कमी से अधिक है, इसलिए कुल व्यय बढ़ता है।
  - id: economy-066
    topicId: money-and-banking
    level: advanced
    en:
      stem: |-
        Which of these steps by the RBI would reduce the money that banks can lend?
        1. Raising the cash reserve ratio
        2. Buying government securities
        3. Raising the statutory liquidity ratio
      options: [1 and 3 only, 1 and 2 only, 2 only, "1, 2 and 3"]
      solution: Higher reserve ratios lock up more of the banks' funds. Buying securities does the opposite, because the RBI pays money into the system.
    hi:
      stem: |-
        रिज़र्व बैंक के किन कदमों से बैंकों के पास उधार देने योग्य धन घटेगा?
        1. नकद आरक्षित अनुपात बढ़ाना
        2. सरकारी प्रतिभूतियाँ खरीदना
        3. सांविधिक तरलता अनुपात बढ़ाना
      options: [केवल 1 और 3, केवल 1 और 2, केवल 2, "1, 2 और 3"]
      solution: ये अनुपात बढ़ने से बैंकों का अधिक धन बँध जाता है। प्रतिभूतियाँ खरीदने का असर उलटा है, क्योंकि रिज़र्व बैंक बाज़ार में धन डालता है।
  - id: economy-067
    topicId: money-and-banking
    level: advanced
    en:
      stem: |-
        Which of these statements on the Monetary Policy Committee is or are correct?
        1. It has six members.
        2. The Finance Minister chairs it.
        3. Its inflation target is set in terms of wholesale prices.
      options: [1 only, 1 and 2 only, 1 and 3 only, 2 and 3 only]
      solution: It has three members from the RBI and three from outside, and the RBI Governor chairs it. The target uses the Consumer Price Index.
    hi:
      stem: |-
        मौद्रिक नीति समिति के बारे में कौन-सा/से कथन सही है/हैं?
        1. इसमें छह सदस्य होते हैं।
        2. वित्त मंत्री इसका अध्यक्ष होता है।
        3. इसका मुद्रास्फीति लक्ष्य थोक मूल्यों पर आधारित है।
      options: [केवल 1, केवल 1 और 2, केवल 1 और 3, केवल 2 और 3]
      solution: इसमें तीन सदस्य रिज़र्व बैंक के और तीन बाहरी होते हैं तथा अध्यक्ष गवर्नर होता है। लक्ष्य उपभोक्ता मूल्य सूचकांक पर आधारित है।
  - id: economy-068
    topicId: money-and-banking
    level: advanced
    en:
      stem: Banks keep 20% of deposits as reserves and lend the rest, and all loans return as deposits. What total deposits can a fresh cash deposit of ₹5000 support?
      options: [₹25000, ₹20000, ₹10000, ₹6000]
      solution: The deposit multiplier is 1 ÷ 0.2 = 5. Total deposits reach ₹25000, of which ₹20000 is created by lending.
    hi:
      stem: बैंक जमा का 20% आरक्षित रखकर शेष उधार देते हैं और हर ऋण फिर जमा बनकर लौटता है। ₹5000 की नई नकद जमा से कुल कितनी जमा बन सकती है?
      options: [₹25000, ₹20000, ₹10000, ₹6000]
      solution: जमा गुणक 1 ÷ 0.2 = 5 है। कुल जमा ₹25000 होगी, जिसमें से ₹20000 ऋण देने से बनती है।
  - id: economy-069
    topicId: money-and-banking
    level: advanced
    en:
      stem: |-
        Arrange these events from earliest to latest.
        1. SIDBI begins work
        2. RBI is nationalised
        3. First regional rural banks open
        4. LIC is formed
      options: ["2, 4, 3, 1", "4, 2, 3, 1", "4, 2, 1, 3", "2, 3, 4, 1"]
      solution: The RBI was nationalised in 1949 and LIC formed in 1956. Regional rural banks came in 1975 and SIDBI in 1990.
    hi:
      stem: |-
        इन घटनाओं को कालक्रम में रखिए।
        1. सिडबी का आरंभ
        2. रिज़र्व बैंक का राष्ट्रीयकरण
        3. पहले क्षेत्रीय ग्रामीण बैंकों की स्थापना
        4. एलआईसी की स्थापना
      options: ["2, 4, 3, 1", "4, 2, 3, 1", "4, 2, 1, 3", "2, 3, 4, 1"]
      solution: रिज़र्व बैंक का राष्ट्रीयकरण 1949 में और एलआईसी का गठन 1956 में हुआ। क्षेत्रीय ग्रामीण बैंक 1975 में और सिडबी 1990 में बने।
  - id: economy-070
    topicId: money-and-banking
    level: advanced
    en:
      stem: |-
        Which of these may a payments bank do?
        1. Accept savings deposits
        2. Issue debit cards
        3. Issue its own credit cards
        4. Lend to customers from its own funds
      options: [1 and 2 only, 1 and 4 only, "1, 2 and 3 only", "1, 3 and 4 only"]
      solution: Payments banks take limited deposits and offer debit cards and transfers. They may not lend, which also rules out credit cards.
    hi:
      stem: |-
        भुगतान बैंक इनमें से कौन-से कार्य कर सकता है?
        1. बचत जमा स्वीकार करना
        2. डेबिट कार्ड जारी करना
        3. अपना क्रेडिट कार्ड जारी करना
        4. अपने कोष से ग्राहकों को ऋण देना
      options: [केवल 1 और 2, केवल 1 और 4, "केवल 1, 2 और 3", "केवल 1, 3 और 4"]
      solution: भुगतान बैंक सीमित जमा लेते हैं तथा डेबिट कार्ड और धन अंतरण की सुविधा देते हैं। वे ऋण नहीं दे सकते, इसलिए क्रेडिट कार्ड भी नहीं देते।
  - id: economy-071
    topicId: budget-tax-and-trade
    level: advanced
    en:
      stem: A government spends ₹500 crore, including ₹60 crore of interest. Its revenue receipts are ₹340 crore and its non-debt capital receipts ₹20 crore. What is its primary deficit?
      options: [₹80 crore, ₹140 crore, ₹100 crore, ₹200 crore]
      solution: The fiscal deficit is 500 − 340 − 20 = 140. Removing interest gives the primary deficit, 140 − 60 = 80.
    hi:
      stem: एक सरकार का व्यय ₹500 करोड़ है, जिसमें ₹60 करोड़ ब्याज है। राजस्व प्राप्तियाँ ₹340 करोड़ और गैर-ऋण पूँजीगत प्राप्तियाँ ₹20 करोड़ हैं। प्राथमिक घाटा कितना है?
      options: [₹80 करोड़, ₹140 करोड़, ₹100 करोड़, ₹200 करोड़]
      solution: राजकोषीय घाटा 500 − 340 − 20 = 140 है। इसमें से ब्याज घटाने पर प्राथमिक घाटा 140 − 60 = 80 मिलता है।
  - id: economy-072
    topicId: budget-tax-and-trade
    level: advanced
    en:
      stem: |-
        Which of these enter the current account of the balance of payments?
        1. Foreign direct investment
        2. Software service exports
        3. Remittances from workers abroad
        4. External commercial borrowing
      options: [2 and 3 only, 1 and 4 only, "1, 2 and 3 only", 2 and 4 only]
      solution: The current account records goods, services, income and transfers. Investment and borrowing change assets or liabilities, so they go in the capital account.
    hi:
      stem: |-
        इनमें से कौन-से भुगतान संतुलन के चालू खाते में आते हैं?
        1. प्रत्यक्ष विदेशी निवेश
        2. सॉफ़्टवेयर सेवाओं का निर्यात
        3. प्रवासी कामगारों द्वारा भेजा धन
        4. बाह्य वाणिज्यिक उधार
      options: [केवल 2 और 3, केवल 1 और 4, "केवल 1, 2 और 3", केवल 2 और 4]
      solution: चालू खाते में वस्तुएँ, सेवाएँ, आय और अंतरण आते हैं। निवेश और उधार से परिसंपत्ति या देनदारी बदलती है, इसलिए वे पूँजी खाते में आते हैं।
  - id: economy-073
    topicId: budget-tax-and-trade
    level: advanced
    en:
      stem: The exchange rate moves from ₹80 to ₹88 per US dollar. Other things being equal, what follows?
      options: [The rupee has weakened and imports cost more, The rupee has weakened and imports cost less, The rupee has strengthened and imports cost more, The rupee has strengthened and imports cost less]
      solution: More rupees are needed for each dollar, so the rupee has depreciated. Imports become dearer, while Indian exports become cheaper abroad.
    hi:
      stem: विनिमय दर ₹80 से ₹88 प्रति अमेरिकी डॉलर हो जाती है। अन्य बातें समान रहने पर क्या होगा?
      options: [रुपया कमज़ोर होगा और आयात महँगे होंगे, रुपया कमज़ोर होगा और आयात सस्ते होंगे, रुपया मज़बूत होगा और आयात महँगे होंगे, रुपया मज़बूत होगा और आयात सस्ते होंगे]
      solution: हर डॉलर के लिए अधिक रुपये देने पड़ते हैं, यानी रुपये का मूल्य गिरा है। आयात महँगे और विदेश में भारतीय निर्यात सस्ते हो जाते हैं।
  - id: economy-074
    topicId: budget-tax-and-trade
    level: advanced
    en:
      stem: |-
        Which statements about GST are correct?
        1. The state share goes to the state where goods are consumed.
        2. The Union collects integrated GST on supplies between states.
        3. A business can claim credit for tax paid on its inputs.
      options: ["1, 2 and 3", 1 and 2 only, 2 and 3 only, 1 and 3 only]
      solution: GST is destination-based, so the state share follows consumption and the Union apportions integrated GST. Input credit prevents tax on tax.
    hi:
      stem: |-
        जीएसटी के बारे में कौन-से कथन सही हैं?
        1. इसमें राज्य का हिस्सा उस राज्य को मिलता है जहाँ वस्तु का उपभोग होता है।
        2. अंतरराज्यीय आपूर्ति पर एकीकृत जीएसटी केंद्र वसूलता है।
        3. व्यवसाय आगतों पर चुकाए कर का क्रेडिट ले सकता है।
      options: ["1, 2 और 3", केवल 1 और 2, केवल 2 और 3, केवल 1 और 3]
      solution: जीएसटी गंतव्य-आधारित है, इसलिए राज्य का हिस्सा उपभोग के अनुसार मिलता है और केंद्र एकीकृत जीएसटी बाँटता है। इनपुट क्रेडिट से कर पर कर नहीं लगता।
  - id: economy-075
    topicId: budget-tax-and-trade
    level: advanced
    en:
      stem: |-
        Match each fund with what it holds.
        Funds: 1. Consolidated Fund, 2. Public Account, 3. Contingency Fund
        Contents: a. Tax revenue and loans raised, b. Advances for unforeseen spending, c. Provident fund deposits
      options: ["1-a, 2-c, 3-b", "1-c, 2-a, 3-b", "1-b, 2-a, 3-c", "1-a, 2-b, 3-c"]
      solution: Revenue and loans enter the Consolidated Fund. Money held in trust goes to the Public Account, and the Contingency Fund meets emergencies.
    hi:
      stem: |-
        निधियों को उनकी राशि से सुमेलित कीजिए।
        निधि: 1. संचित निधि, 2. लोक लेखा, 3. आकस्मिकता निधि
        राशि: a. कर राजस्व और लिए गए ऋण, b. अप्रत्याशित व्यय के लिए अग्रिम, c. भविष्य निधि की जमा
      options: ["1-a, 2-c, 3-b", "1-c, 2-a, 3-b", "1-b, 2-a, 3-c", "1-a, 2-b, 3-c"]
      solution: राजस्व और ऋण संचित निधि में जाते हैं। धरोहर का धन लोक लेखा में रहता है और आकस्मिकता निधि से आपात व्यय होता है।
  - id: economy-076
    topicId: planning-and-schemes
    level: advanced
    en:
      stem: |-
        Match each early plan for India with its author.
        Plans: 1. People's Plan, 2. Gandhian Plan, 3. Sarvodaya Plan
        Authors: a. Jayaprakash Narayan, b. Shriman Narayan, c. M. N. Roy
      options: ["1-c, 2-b, 3-a", "1-c, 2-a, 3-b", "1-b, 2-a, 3-c", "1-a, 2-b, 3-c"]
      solution: Roy's People's Plan and Shriman Narayan's Gandhian Plan came before independence. Jayaprakash Narayan's Sarvodaya Plan followed in 1950.
    hi:
      stem: |-
        भारत की आरंभिक योजनाओं को उनके प्रस्तावक से सुमेलित कीजिए।
        योजना: 1. जन योजना, 2. गांधीवादी योजना, 3. सर्वोदय योजना
        प्रस्तावक: a. जयप्रकाश नारायण, b. श्रीमन नारायण, c. एम. एन. रॉय
      options: ["1-c, 2-b, 3-a", "1-c, 2-a, 3-b", "1-b, 2-a, 3-c", "1-a, 2-b, 3-c"]
      solution: रॉय की जन योजना और श्रीमन नारायण की गांधीवादी योजना स्वतंत्रता से पहले आईं। जयप्रकाश नारायण की सर्वोदय योजना 1950 में आई।
  - id: economy-077
    topicId: planning-and-schemes
    level: advanced
    en:
      stem: |-
        Arrange these programmes in the order of their launch.
        1. Pradhan Mantri Gram Sadak Yojana
        2. PM-KISAN
        3. Swachh Bharat Mission
        4. Integrated Child Development Services
      options: ["4, 1, 3, 2", "1, 4, 3, 2", "4, 3, 1, 2", "1, 4, 2, 3"]
      solution: The child development scheme began in 1975 and the rural roads scheme in 2000. Swachh Bharat came in 2014 and PM-KISAN in 2019.
    hi:
      stem: |-
        इन कार्यक्रमों को आरंभ होने के क्रम में रखिए।
        1. प्रधानमंत्री ग्राम सड़क योजना
        2. पीएम-किसान
        3. स्वच्छ भारत मिशन
        4. समेकित बाल विकास सेवा
      options: ["4, 1, 3, 2", "1, 4, 3, 2", "4, 3, 1, 2", "1, 4, 2, 3"]
      solution: बाल विकास सेवा 1975 में और ग्राम सड़क योजना 2000 में शुरू हुई। स्वच्छ भारत 2014 में और पीएम-किसान 2019 में आया।
  - id: economy-078
    topicId: planning-and-schemes
    level: advanced
    en:
      stem: |-
        Which of these were part of the reforms of 1991?
        1. Ending licences for most industries
        2. Devaluing the rupee
        3. Reserving more industries for the public sector
      options: [1 and 2 only, 1 only, 2 and 3 only, 1 and 3 only]
      solution: Licensing was largely abolished and the rupee devalued. The industries reserved for the public sector were cut from 17 to 8.
    hi:
      stem: |-
        इनमें से कौन-से कदम 1991 के सुधारों का भाग थे?
        1. अधिकांश उद्योगों में लाइसेंस की समाप्ति
        2. रुपये का अवमूल्यन
        3. सार्वजनिक क्षेत्र के लिए और अधिक उद्योगों का आरक्षण
      options: [केवल 1 और 2, केवल 1, केवल 2 और 3, केवल 1 और 3]
      solution: लाइसेंस व्यवस्था लगभग समाप्त हुई और रुपये का अवमूल्यन हुआ। सार्वजनिक क्षेत्र के लिए आरक्षित उद्योग 17 से घटाकर 8 किए गए।
  - id: economy-079
    topicId: planning-and-schemes
    level: advanced
    en:
      stem: Which ‘revolution’ is NOT correctly matched with its product?
      options: [Silver – Potato, Yellow – Oilseeds, Blue – Fish, Golden – Horticulture]
      solution: The Silver Revolution refers to eggs and poultry. The growth of potato output is called the Round Revolution.
    hi:
      stem: कौन-सी ‘क्रांति’ अपने उत्पाद से सुमेलित नहीं है?
      options: [रजत – आलू, पीली – तिलहन, नीली – मछली, स्वर्णिम – बागवानी]
      solution: रजत क्रांति अंडे और मुर्गीपालन से संबंधित है। आलू के उत्पादन में वृद्धि गोल क्रांति कहलाती है।
  - id: economy-080
    topicId: planning-and-schemes
    level: advanced
    en:
      stem: |-
        Which of these statements on the National Food Security Act of 2013 is or are correct?
        1. It covers a larger share of the urban than of the rural population.
        2. It gives priority households 5 kg of grain per person a month.
        3. It makes the eldest adult man the head of the household for the ration card.
      options: [2 only, 1 and 2 only, 2 and 3 only, 1 and 3 only]
      solution: The Act covers up to 75% of rural and 50% of urban people. The eldest adult woman is the head of the household for the card.
    hi:
      stem: |-
        2013 के राष्ट्रीय खाद्य सुरक्षा अधिनियम के बारे में कौन-सा/से कथन सही है/हैं?
        1. इसमें ग्रामीण की तुलना में शहरी जनसंख्या का बड़ा हिस्सा शामिल है।
        2. इसमें प्राथमिकता वाले परिवारों को प्रति व्यक्ति 5 किग्रा अनाज हर माह मिलता है।
        3. इसमें राशन कार्ड के लिए सबसे बड़ा वयस्क पुरुष परिवार का मुखिया होता है।
      options: [केवल 2, केवल 1 और 2, केवल 2 और 3, केवल 1 और 3]
      solution: अधिनियम में 75% तक ग्रामीण और 50% तक शहरी जनसंख्या आती है। कार्ड के लिए सबसे बड़ी वयस्क महिला परिवार की मुखिया होती है।
  - id: economy-081
    topicId: economic-concepts
    level: easy
    reserved: true
    en:
      stem: What is the reward paid to labour as a factor of production?
      options: [Wages, Rent, Interest, Profit]
      solution: Labour earns wages. Land earns rent, capital earns interest and enterprise earns profit.
    hi:
      stem: उत्पादन के साधन के रूप में श्रम का प्रतिफल क्या है?
      options: [मज़दूरी, लगान, ब्याज, लाभ]
      solution: श्रम को मज़दूरी मिलती है। भूमि को लगान, पूँजी को ब्याज और उद्यम को लाभ मिलता है।
  - id: economy-082
    topicId: planning-and-schemes
    level: easy
    reserved: true
    en:
      stem: Ayushman Bharat is a programme in which field?
      options: [Health care, Rural housing, Skill training, Irrigation]
      solution: It was launched in 2018. Its insurance part pays for hospital treatment of eligible families.
    hi:
      stem: आयुष्मान भारत किस क्षेत्र का कार्यक्रम है?
      options: [स्वास्थ्य सेवा, ग्रामीण आवास, कौशल प्रशिक्षण, सिंचाई]
      solution: यह 2018 में शुरू हुआ। इसकी बीमा योजना पात्र परिवारों के अस्पताल में इलाज का खर्च उठाती है।
  - id: economy-083
    topicId: money-and-banking
    level: medium
    reserved: true
    en:
      stem: The Sensex tracks how many companies of the Bombay Stock Exchange?
      options: ["30", "50", "100", "500"]
      solution: The Sensex follows 30 large companies. The Nifty of the National Stock Exchange follows 50.
    hi:
      stem: सेंसेक्स में बॉम्बे स्टॉक एक्सचेंज की कितनी कंपनियाँ शामिल होती हैं?
      options: ["30", "50", "100", "500"]
      solution: सेंसेक्स में 30 बड़ी कंपनियाँ होती हैं। नेशनल स्टॉक एक्सचेंज के निफ़्टी में 50 कंपनियाँ होती हैं।
  - id: economy-084
    topicId: economic-concepts
    level: medium
    reserved: true
    en:
      stem: What is high inflation together with stalled growth and high unemployment called?
      options: [Stagflation, Disinflation, Reflation, Hyperinflation]
      solution: The word joins stagnation and inflation. Many countries faced it after the oil shocks of the 1970s.
    hi:
      stem: ऊँची महँगाई के साथ ठहरी हुई वृद्धि और अधिक बेरोज़गारी की स्थिति क्या कहलाती है?
      options: [स्टैगफ़्लेशन, डिसइन्फ़्लेशन, रिफ़्लेशन, हाइपरइन्फ़्लेशन]
      solution: इसे मुद्रास्फीतिजनित मंदी भी कहते हैं। 1970 के दशक के तेल संकटों के बाद कई देशों ने इसे झेला।
  - id: economy-085
    topicId: budget-tax-and-trade
    level: medium
    reserved: true
    en:
      stem: Which body brings out the Economic Survey of India?
      options: [Ministry of Finance, Reserve Bank of India, NITI Aayog, Ministry of Commerce]
      solution: Its Department of Economic Affairs prepares the survey under the Chief Economic Adviser. It is usually tabled just before the Budget.
    hi:
      stem: भारत की आर्थिक समीक्षा कौन प्रकाशित करता है?
      options: [वित्त मंत्रालय, भारतीय रिज़र्व बैंक, नीति आयोग, वाणिज्य मंत्रालय]
      solution: इसका आर्थिक कार्य विभाग मुख्य आर्थिक सलाहकार की देखरेख में समीक्षा तैयार करता है। यह प्रायः बजट से ठीक पहले पेश होती है।
  - id: economy-086
    topicId: planning-and-schemes
    level: medium
    reserved: true
    en:
      stem: Which was India's last Five Year Plan?
      options: [Twelfth, Eleventh, Thirteenth, Tenth]
      solution: The Twelfth Plan ran from 2012 to 2017. Its theme was faster, more inclusive and sustainable growth.
    hi:
      stem: भारत की अंतिम पंचवर्षीय योजना कौन-सी थी?
      options: [बारहवीं, ग्यारहवीं, तेरहवीं, दसवीं]
      solution: बारहवीं योजना 2012 से 2017 तक चली। इसका लक्ष्य तीव्र, अधिक समावेशी और सतत विकास था।
  - id: economy-087
    topicId: money-and-banking
    level: hard
    reserved: true
    en:
      stem: Which law of economics says that bad money drives out good?
      options: [Gresham's law, Say's law, Engel's law, Wagner's law]
      solution: When two kinds of coin have the same face value, people hoard the better one and spend the worse. Say's law holds that supply creates its own demand.
    hi:
      stem: अर्थशास्त्र का कौन-सा नियम कहता है कि बुरी मुद्रा अच्छी मुद्रा को चलन से बाहर कर देती है?
      options: [ग्रेशम का नियम, से का नियम, एंजिल का नियम, वैगनर का नियम]
      solution: समान अंकित मूल्य के दो सिक्कों में लोग अच्छा सिक्का रख लेते हैं और घटिया चलाते हैं। से के नियम के अनुसार पूर्ति अपनी माँग स्वयं पैदा करती है।
  - id: economy-088
    topicId: budget-tax-and-trade
    level: hard
    reserved: true
    en:
      stem: Which of these is NOT a part of India's foreign exchange reserves?
      options: [Silver held by the RBI, Gold held by the RBI, Special Drawing Rights, Foreign currency assets]
      solution: The reserves consist of foreign currency assets, gold, Special Drawing Rights and the reserve position in the IMF.
    hi:
      stem: इनमें से कौन-सा भारत के विदेशी मुद्रा भंडार का घटक नहीं है?
      options: [आरबीआई के पास रखी चाँदी, आरबीआई के पास रखा सोना, विशेष आहरण अधिकार, विदेशी मुद्रा परिसंपत्तियाँ]
      solution: इस भंडार में विदेशी मुद्रा परिसंपत्तियाँ, सोना, विशेष आहरण अधिकार और आईएमएफ़ में आरक्षित स्थिति शामिल हैं।
