- id: d-2500
  level: B2
  topic: Work
  title: Whose idea was it?
  voices: { Renata: female, Brad: male }
  sentences:
    - id: s-2500-00
      speaker: Renata
      english: Could I have a word about how you presented the pricing plan this morning?
      korean: 오늘 아침에 가격안 발표하신 것 때문에 잠깐 얘기 좀 할 수 있을까요?
      notes:
        - phrase: have a word
          meaning: 잠깐 따로 이야기하다
          explanation: 짧지만 조금 껄끄러운 얘기를 둘이서 하자는 신호로 자주 쓰여요.
    - id: s-2500-01
      speaker: Brad
      english: Sure, I thought it went over really well with the directors.
      korean: 그럼요, 임원들 반응이 아주 좋았던 것 같은데요.
    - id: s-2500-02
      speaker: Renata
      english: It did, but you said "my idea" four times, and it was my proposal.
      korean: 좋았죠. 그런데 "제 아이디어"라고 네 번 하셨어요. 제가 낸 제안이었는데요.
    - id: s-2500-03
      speaker: Brad
      english: Did I? I honestly wasn't trying to take credit for your work.
      korean: 제가 그랬어요? 정말 공을 가로채려던 건 아니었어요.
      notes:
        - phrase: take credit for
          meaning: ~의 공을 차지하다
          explanation: 여기서 credit은 공로예요. 남의 공을 인정해 주는 것은 give credit이에요.
    - id: s-2500-04
      speaker: Brad
      english: Then again, we're a team, so does it matter who said what?
      korean: 그래도 우린 한 팀인데, 누가 뭘 말했는지가 중요한가요?
    - id: s-2500-05
      speaker: Renata
      english: It matters when the people in that room are deciding on promotions next month.
      korean: 그 방에 있던 분들이 다음 달 승진을 결정한다면 중요하죠.
    - id: s-2500-06
      speaker: Brad
      english: When you put it that way, I'd probably be annoyed, too.
      korean: 그렇게 말하니까 저라도 기분 나빴겠네요.
    - id: s-2500-07
      speaker: Renata
      english: I'd appreciate it if you set the record straight in your follow-up email.
      korean: 후속 메일에서 사실을 바로잡아 주시면 좋겠어요.
      notes:
        - phrase: set the record straight
          meaning: 사실을 바로잡다
          explanation: 여러 사람이 잘못 알고 있는 내용을 공개적으로 정정할 때 써요.
    - id: s-2500-08
      speaker: Brad
      english: I'll do it now, and I'll tell them to send their questions to you.
      korean: 지금 할게요. 질문도 레나타 씨한테 보내라고 하고요.

- id: d-2501
  level: B2
  topic: Work
  title: A meeting with no agenda
  voices: { Reggie: male, Sunhee: female }
  sentences:
    - id: s-2501-00
      speaker: Reggie
      english: Correct me if I'm wrong, but did we just spend an hour scheduling another meeting?
      korean: 제가 잘못 안 거면 말해 줘요. 우리 방금 다음 회의 잡느라 한 시간 쓴 거예요?
      notes:
        - phrase: Correct me if I'm wrong
          meaning: 제가 틀렸다면 말해 주세요
          explanation: 사실은 거의 확신하는 내용을 조심스럽게 확인할 때 앞에 붙여요.
    - id: s-2501-01
      speaker: Sunhee
      english: To be fair, we also agreed that the next one should have an agenda.
      korean: 그래도 다음 회의엔 안건이 있어야 한다는 데는 합의했잖아요.

- id: d-2502
  level: B2
  topic: Work
  title: Should we delay the launch?
  voices: { Valerie: female, Dominic: male, Hyun: male-2 }
  sentences:
    - id: s-2502-00
      speaker: Valerie
      english: We launch the new stroller in ten days, so tell me why we're having an emergency meeting.
      korean: 신형 유모차 출시가 열흘 남았는데 왜 긴급회의를 하는 건지 말해 봐요.
    - id: s-2502-01
      speaker: Hyun
      english: "I'll get straight to the point: the brake failed in yesterday's test."
      korean: 바로 본론을 말씀드리겠습니다. 어제 시험에서 브레이크가 안 들었습니다.
      notes:
        - phrase: get straight to the point
          meaning: 바로 본론으로 들어가다
          explanation: 배경 설명을 건너뛰고 핵심부터 말하겠다고 알리는 표현이에요.
    - id: s-2502-02
      speaker: Dominic
      english: On two units out of three hundred, just to put that in perspective.
      korean: 전체로 보자면 삼백 대 중에 두 대입니다.
      notes:
        - phrase: put that in perspective
          meaning: 전체 맥락에서 보다
          explanation: 어떤 사실이 실제로 얼마나 큰일인지 비교해서 가늠하게 할 때 써요.
    - id: s-2502-03
      speaker: Valerie
      english: How is it that we're only finding out about this now?
      korean: 어떻게 이걸 이제야 알게 된 거죠?
    - id: s-2502-04
      speaker: Hyun
      english: It only happens below freezing, when one plastic part shrinks slightly.
      korean: 영하에서 플라스틱 부품 하나가 살짝 수축할 때만 생기는 문제라서요.
    - id: s-2502-05
      speaker: Hyun
      english: We should have run the cold test months ago, and that's on me.
      korean: 저온 시험을 몇 달 전에 했어야 했는데, 그건 제 책임입니다.
      notes:
        - phrase: that's on me
          meaning: 그건 내 책임이다
          explanation: 변명 없이 잘못을 인정하는 구어 표현이에요. 식당에서는 내가 내겠다는 뜻이 돼요.
    - id: s-2502-06
      speaker: Valerie
      english: We can get into that later. What would it take to fix it?
      korean: 그 얘기는 나중에 하죠. 고치려면 뭐가 필요해요?
    - id: s-2502-07
      speaker: Hyun
      english: A metal replacement part, which would set us back about six weeks.
      korean: 금속 부품으로 바꿔야 하는데, 그러면 6주쯤 늦어집니다.
      notes:
        - phrase: set us back
          meaning: 일정을 늦추다
          explanation: 뒤에 기간이 오면 그만큼 지연된다는 뜻이고, 금액이 오면 그만큼 든다는 뜻이에요.
    - id: s-2502-08
      speaker: Dominic
      english: Six weeks means missing the entire holiday season, and the ads are already paid for.
      korean: 6주면 연말 대목을 통째로 놓쳐요. 광고비도 이미 다 냈고요.
    - id: s-2502-09
      speaker: Dominic
      english: Technically, the product still meets every legal standard, doesn't it?
      korean: 엄밀히 말하면 법적 기준은 지금도 다 충족하잖아요?
    - id: s-2502-10
      speaker: Hyun
      english: It does, but only because the standard doesn't require that particular test.
      korean: 충족하죠. 그 시험이 기준에 없어서일 뿐이지만요.
    - id: s-2502-11
      speaker: Dominic
      english: "Then hear me out: what if we launched only in the southern states?"
      korean: 그럼 끝까지 들어 보세요. 남부 주에서만 출시하면 어떨까요?
      notes:
        - phrase: hear me out
          meaning: 끝까지 들어 봐요
          explanation: 상대가 바로 반대할 것 같은 제안을 하기 전에 써요.
    - id: s-2502-12
      speaker: Valerie
      english: It's tempting, but people in Florida visit their parents in Minnesota.
      korean: 솔깃하긴 한데, 플로리다 사람들도 미네소타에 부모님을 뵈러 가잖아요.
    - id: s-2502-13
      speaker: Dominic
      english: We could include a clear warning about using it in cold weather.
      korean: 추운 날씨에 쓸 때 주의하라는 경고문을 분명히 넣을 수도 있죠.
    - id: s-2502-14
      speaker: Hyun
      english: With all due respect, when did you last read a warning label?
      spoken: With all due respect, when did you last reed a warning label?
      korean: 실례되는 말씀이지만, 경고문을 마지막으로 읽어 보신 게 언제예요?
      notes:
        - phrase: With all due respect
          meaning: 외람되지만
          explanation: 형식은 공손하지만 뒤에는 거의 항상 강한 반박이 따라와요.
    - id: s-2502-15
      speaker: Dominic
      english: Look, I'm not trying to be the villain here.
      korean: 저기요, 제가 악역을 하려는 게 아니에요.
    - id: s-2502-16
      speaker: Dominic
      english: If we miss this quarter, we may be talking about layoffs by spring.
      korean: 이번 분기를 놓치면 봄에는 감원 얘기를 하게 될지도 몰라요.
    - id: s-2502-17
      speaker: Valerie
      english: That's a legitimate concern, and I'm glad somebody said it out loud.
      korean: 타당한 걱정이에요. 누군가 그 말을 꺼내 줘서 다행이고요.
    - id: s-2502-18
      speaker: Valerie
      english: "But let me ask you this: would you put your own son in it?"
      korean: 그런데 하나만 물을게요. 본인 아들을 거기 태우겠어요?
    - id: s-2502-19
      speaker: Dominic
      english: On a hill, in January? No, I can't say I would.
      korean: 1월에 비탈길에서요? 아니요, 그러겠다고는 못 하겠네요.
      notes:
        - phrase: I can't say I would
          meaning: 그러겠다고는 못 하겠다
          explanation: 내키지 않지만 솔직하게 아니라고 인정하는 완곡한 말이에요.
    - id: s-2502-20
      speaker: Valerie
      english: Then I don't see how we can ask anyone else to.
      korean: 그럼 다른 사람한테 태우라고 할 수는 없죠.
    - id: s-2502-21
      speaker: Valerie
      english: We're postponing, so let's talk about how to limit the damage.
      korean: 연기합니다. 이제 피해를 어떻게 줄일지 얘기해 보죠.
    - id: s-2502-22
      speaker: Hyun
      english: If we flew the parts in instead of shipping them by sea, we might save two weeks.
      korean: 부품을 배 대신 항공편으로 들여오면 2주는 줄일 수 있을지도 모릅니다.
    - id: s-2502-23
      speaker: Dominic
      english: That'll eat into our profit, but I could take orders in advance and keep the ads running.
      korean: 이익은 줄겠지만, 그러면 예약 주문을 받으면서 광고를 계속 돌릴 수 있겠네요.
      notes:
        - phrase: eat into
          meaning: ~을 갉아먹다
          explanation: 이익, 저축, 시간이 원치 않게 조금씩 줄어들 때 써요.
    - id: s-2502-24
      speaker: Valerie
      english: Good. How do you think the big retailers are going to react?
      korean: 좋아요. 대형 유통사들은 어떻게 나올 것 같아요?
    - id: s-2502-25
      speaker: Dominic
      english: They'll be furious, especially if they think we're being vague about the reason.
      korean: 펄쩍 뛰겠죠. 이유를 얼버무린다 싶으면 더 그럴 거고요.
    - id: s-2502-26
      speaker: Valerie
      english: Then don't sugarcoat it. Tell them exactly what we found and what we're doing.
      korean: 그럼 좋게 포장하지 마세요. 뭘 발견했고 어떻게 조치하는지 그대로 말해요.
      notes:
        - phrase: sugarcoat
          meaning: 듣기 좋게 포장하다
          explanation: 쓴 약에 설탕을 입히듯 나쁜 소식을 덜 나쁘게 말하는 거예요.
    - id: s-2502-27
      speaker: Hyun
      english: I'd be happy to join those calls in case they have technical questions.
      korean: 기술적인 질문이 나올 수 있으니 저도 통화에 같이 들어가겠습니다.
    - id: s-2502-28
      speaker: Dominic
      english: I'll take you up on that, and for what it's worth, I'm glad you caught it.
      korean: 그렇게 해 주세요. 그리고 이제 와 하는 말이지만, 잡아내 줘서 다행이에요.
      notes:
        - phrase: take you up on that
          meaning: 그 제안을 받아들이다
          explanation: 상대가 먼저 베푼 호의나 초대를 받겠다고 할 때 써요.
    - id: s-2502-29
      speaker: Hyun
      english: I barely slept last night, wondering how I was going to tell you two.
      korean: 두 분께 어떻게 말씀드리나 싶어서 어젯밤에 거의 못 잤어요.
    - id: s-2502-30
      speaker: Valerie
      english: I'd much rather hear it from you today than from a reporter in February.
      korean: 2월에 기자한테 듣느니 오늘 현 씨한테 듣는 게 백배 낫죠.
    - id: s-2502-31
      speaker: Dominic
      english: So who's going to break the news to the board?
      korean: 그럼 이사회에는 누가 이 소식을 전하죠?
      notes:
        - phrase: break the news
          meaning: (나쁜) 소식을 처음 전하다
          explanation: 상대가 충격받을 만한 일을 알릴 때 써요. 듣는 사람은 to 뒤에 와요.
    - id: s-2502-32
      speaker: Valerie
      english: That would be me, so get me a revised schedule before three o'clock.
      korean: 그건 제가 해야죠. 그러니 세 시 전에 수정된 일정표를 가져다줘요.

- id: d-2503
  level: B2
  topic: Work
  title: Tone it down before you send it
  voices: { Colin: male, Esther: female }
  sentences:
    - id: s-2503-00
      speaker: Colin
      english: Could you glance at this reply and tell me if it sounds too aggressive?
      korean: 이 답장 좀 훑어보고 너무 공격적인지 말해 줄래요?
    - id: s-2503-01
      speaker: Esther
      english: Well, you might want to rethink opening with "as I've explained three times."
      korean: 음, "세 번이나 설명드렸듯이"로 시작하는 건 다시 생각해 보는 게 좋겠어요.
      notes:
        - phrase: you might want to
          meaning: ~하는 게 좋겠어요
          explanation: 상대가 원하는지 추측하는 말이 아니라 should를 부드럽게 바꾼 조언이에요.
    - id: s-2503-02
      speaker: Colin
      english: That's the polite version, since it's actually been five times.
      korean: 그게 공손하게 고친 건데요. 실제로는 다섯 번이거든요.
    - id: s-2503-03
      speaker: Esther
      english: Sleep on it, and see if you still want to send it in the morning.
      korean: 하룻밤 자고 나서 아침에도 보내고 싶은지 보세요.
      notes:
        - phrase: Sleep on it
          meaning: 하룻밤 두고 생각하다
          explanation: 감정이 앞서거나 결정이 중요할 때 다음 날까지 미루라는 말이에요.

- id: d-2504
  level: B2
  topic: Work
  title: Passed over for promotion
  voices: { Jerome: male, Ms. Han: female }
  sentences:
    - id: s-2504-00
      speaker: Jerome
      english: I'd be lying if I said I wasn't disappointed about the manager position.
      korean: 팀장 자리 건으로 실망하지 않았다고 하면 거짓말이겠죠.
      notes:
        - phrase: I'd be lying if
          meaning: ~라고 하면 거짓말이다
          explanation: 불편한 감정을 직접 쏟지 않으면서 솔직하게 인정하는 방법이에요.
    - id: s-2504-01
      speaker: Jerome
      english: It's the second time I've been passed over, and I'd like to understand why.
      korean: 승진에서 밀린 게 두 번째라서 이유를 알고 싶습니다.
      notes:
        - phrase: passed over
          meaning: (승진에서) 제외된
          explanation: 자격이 있는데도 다른 사람이 뽑혔을 때 수동형으로 써요.
    - id: s-2504-02
      speaker: Ms. Han
      english: Nobody doubts that you're the strongest analyst we have.
      korean: 제롬 씨가 우리 회사 최고의 분석가라는 건 아무도 의심하지 않아요.
    - id: s-2504-03
      speaker: Ms. Han
      english: But when a junior colleague struggles, you tend to redo the work yourself.
      korean: 그런데 후배가 헤매면 본인이 그 일을 다시 해 버리는 경향이 있어요.
    - id: s-2504-04
      speaker: Jerome
      english: If I hadn't, we would have missed half of our deadlines.
      korean: 제가 안 그랬으면 마감의 절반은 놓쳤을 겁니다.
    - id: s-2504-05
      speaker: Ms. Han
      english: Possibly, but two years later, none of them can do it without you.
      korean: 그랬을 수도 있죠. 하지만 2년이 지났는데 제롬 씨 없이 해내는 사람이 없잖아요.
    - id: s-2504-06
      speaker: Jerome
      english: That stings a little, and I wish someone had told me sooner.
      korean: 좀 뼈아프네요. 누가 더 일찍 말해 줬으면 좋았을 텐데요.
      notes:
        - phrase: That stings
          meaning: 뼈아프다
          explanation: 벌에 쏘인 듯 따끔하다는 말로, 맞는 지적이라 더 아플 때 잘 어울려요.
    - id: s-2504-07
      speaker: Ms. Han
      english: I should have. Lead the spring project without touching a single spreadsheet, and we'll talk again.
      korean: 제가 말했어야 했어요. 봄 프로젝트를 스프레드시트에 손 하나 안 대고 이끌어 보세요. 그러고 다시 얘기해요.

- id: d-2505
  level: B2
  topic: Work
  title: Just one more small change
  voices: { Client: male, Noemi: female }
  sentences:
    - id: s-2505-00
      speaker: Client
      english: While you're at it, could you also design a menu and some signs for the window?
      korean: 하시는 김에 메뉴판이랑 창에 붙일 안내판도 디자인해 주실 수 있나요?
      notes:
        - phrase: While you're at it
          meaning: 하는 김에
          explanation: 이미 하고 있는 일에 부탁을 하나 더 얹을 때 써요.
    - id: s-2505-01
      speaker: Noemi
      english: I'd be glad to, though that goes beyond what we originally agreed on.
      korean: 기꺼이 해 드리죠. 다만 처음에 합의한 범위는 넘어서네요.
    - id: s-2505-02
      speaker: Client
      english: Really? I assumed it would only take someone like you ten minutes.
      korean: 그래요? 선생님 같은 분이면 10분이면 될 줄 알았는데요.
    - id: s-2505-03
      speaker: Noemi
      english: Each request seems minor, but they've added up to about twenty extra hours.
      korean: 요청 하나하나는 작아 보여도 다 합치니 추가로 스무 시간쯤 됐어요.
      notes:
        - phrase: added up to
          meaning: 쌓여서 ~이 되었다
          explanation: 작은 것이 모여 생각보다 큰 양이 됐을 때 써요.
    - id: s-2505-04
      speaker: Client
      english: I had no idea, and I certainly didn't mean to take advantage of you.
      korean: 전혀 몰랐어요. 공짜로 부려 먹으려던 건 절대 아니었습니다.
    - id: s-2505-05
      speaker: Noemi
      english: I should have flagged it earlier, so I won't charge for what's already done.
      korean: 제가 더 일찍 말씀드렸어야 했으니 이미 한 건 청구하지 않을게요.
    - id: s-2505-06
      speaker: Client
      english: That's generous. Can you give me a ballpark figure for the rest?
      korean: 감사하네요. 나머지는 대략 얼마쯤 될까요?
      notes:
        - phrase: ballpark figure
          meaning: 대략적인 수치
          explanation: 정식 견적을 내기 전의 어림값을 물을 때 써요.
    - id: s-2505-07
      speaker: Noemi
      english: Somewhere around eight hundred, including two rounds of changes.
      korean: 수정 두 번 포함해서 800달러 안팎이에요.
    - id: s-2505-08
      speaker: Client
      english: In that case, let's do the menu and hold off on the signs.
      korean: 그렇다면 메뉴판만 하고 안내판은 보류하죠.

- id: d-2506
  level: B2
  topic: Work
  title: Rumors about a merger
  voices: { Lyle: male, Fatima: female }
  sentences:
    - id: s-2506-00
      speaker: Lyle
      english: Rumor has it we're being bought by a competitor before the end of the year.
      korean: 소문에 우리 회사가 연말 전에 경쟁사에 인수된대요.
      notes:
        - phrase: Rumor has it
          meaning: 소문에 따르면
          explanation: 출처를 밝히지 않고 들은 얘기를 전할 때 써요. 관사 없이 굳어진 표현이에요.
    - id: s-2506-01
      speaker: Fatima
      english: If that came from Gary, I'd take it with a grain of salt.
      korean: 그게 게리 씨한테서 나온 얘기면 저라면 걸러 듣겠어요.
      notes:
        - phrase: with a grain of salt
          meaning: 곧이곧대로 믿지 않고
          explanation: take와 함께 써서 과장됐을 수 있으니 감안하고 들으라는 뜻이에요.
    - id: s-2506-02
      speaker: Lyle
      english: He says he saw six people in expensive suits measuring the lobby.
      korean: 비싼 정장 입은 사람 여섯이 로비 치수를 재는 걸 봤대요.
    - id: s-2506-03
      speaker: Fatima
      english: Even so, I'll wait for an announcement, and maybe quietly update my resume.
      spoken: Even so, I'll wait for an announcement, and maybe quietly update my rez-oo-may.
      korean: 그래도 공식 발표를 기다릴래요. 이력서는 조용히 손봐 두고요.

- id: d-2507
  level: B2
  topic: Work
  title: Negotiating a job offer
  voices: { Recruiter: male, Chaewon: female }
  sentences:
    - id: s-2507-00
      speaker: Recruiter
      english: The team was really impressed, and we'd like to offer you eighty-five thousand a year.
      korean: 팀에서 아주 좋게 봤습니다. 연봉 8만 5천 달러를 제안드리고 싶어요.
    - id: s-2507-01
      speaker: Chaewon
      english: That's wonderful to hear, and I'm genuinely excited about the role.
      korean: 정말 반가운 소식이네요. 맡을 일도 진심으로 기대됩니다.
    - id: s-2507-02
      speaker: Chaewon
      english: That said, the figure is somewhat lower than I'd been expecting.
      korean: 그렇긴 한데 금액이 예상했던 것보다는 다소 낮네요.
      notes:
        - phrase: That said
          meaning: 그렇긴 하지만
          explanation: 앞말을 취소하지 않으면서 다른 면을 덧붙여요. but보다 차분하게 들려요.
    - id: s-2507-03
      speaker: Recruiter
      english: I appreciate your being upfront. What range were you thinking of?
      korean: 솔직하게 말씀해 주셔서 좋네요. 어느 정도를 생각하셨나요?
    - id: s-2507-04
      speaker: Chaewon
      english: Given that I'd be managing five people, something closer to ninety-five.
      korean: 다섯 명을 관리하게 된다는 점을 감안하면 9만 5천에 가까운 금액이요.
      notes:
        - phrase: Given that
          meaning: ~을 감안하면
          explanation: 판단의 근거를 먼저 제시할 때 써요. 뒤에는 완전한 문장이 와요.
    - id: s-2507-05
      speaker: Recruiter
      english: That would put you above people who've been here for several years.
      korean: 그러면 여기서 몇 년씩 일한 분들보다 높아집니다.
    - id: s-2507-06
      speaker: Recruiter
      english: There's a little wiggle room, but not ten thousand dollars' worth.
      korean: 조정할 여지가 조금은 있지만 1만 달러만큼은 아니에요.
      notes:
        - phrase: wiggle room
          meaning: 조정할 여지
          explanation: 몸을 꼼지락거릴 틈이라는 말로, 가격이나 일정 협상에서 자주 나와요.
    - id: s-2507-07
      speaker: Chaewon
      english: I should mention that I have another offer on the table.
      korean: 다른 곳에서도 제안을 받아 둔 상태라는 건 말씀드려야겠네요.
      notes:
        - phrase: on the table
          meaning: 제시되어 검토 중인
          explanation: 아직 유효한 제안을 말해요. 논의에서 빠진 것은 off the table이에요.
    - id: s-2507-08
      speaker: Chaewon
      english: Yours is my first choice, but it's hard to ignore the difference.
      korean: 이 회사가 1순위지만 그 차이를 무시하기는 어렵습니다.
    - id: s-2507-09
      speaker: Recruiter
      english: Suppose I could get you ninety, plus a bonus when you sign.
      korean: 9만에 입사 보너스까지 받아 드릴 수 있다고 해 보죠.
    - id: s-2507-10
      speaker: Recruiter
      english: Would that be enough to close the gap?
      korean: 그 정도면 차이가 메워질까요?
    - id: s-2507-11
      speaker: Chaewon
      english: It would certainly help. How flexible are you on vacation time?
      korean: 분명 도움이 되죠. 휴가 일수는 얼마나 조정이 가능한가요?
    - id: s-2507-12
      speaker: Recruiter
      english: Unfortunately, my hands are tied there, since it's the same for everyone.
      korean: 아쉽지만 그건 전 직원이 같아서 제가 어떻게 할 수가 없어요.
      notes:
        - phrase: my hands are tied
          meaning: 내 권한으로는 어쩔 수 없다
          explanation: 돕고 싶어도 규정 때문에 못 한다는 뜻이에요.
    - id: s-2507-13
      speaker: Chaewon
      english: Then could we review my salary after six months rather than twelve?
      korean: 그럼 연봉 재검토를 열두 달이 아니라 여섯 달 뒤에 할 수 있을까요?
    - id: s-2507-14
      speaker: Recruiter
      english: I don't see why not, provided you've met the goals we set.
      korean: 정해 둔 목표를 달성하신다면 안 될 것 없죠.
      notes:
        - phrase: provided
          meaning: ~라는 조건이라면
          explanation: if보다 조건을 분명히 못 박는 느낌이라 계약이나 협상에 잘 쓰여요.
    - id: s-2507-15
      speaker: Chaewon
      english: If you can put all that in writing, I'm prepared to accept today.
      korean: 그 내용을 전부 서면으로 주시면 오늘 수락하겠습니다.
    - id: s-2507-16
      speaker: Recruiter
      english: I'll need the director's approval, but you should have the letter by four.
      korean: 이사님 승인이 필요하지만 4시까지는 제안서를 받으실 수 있을 겁니다.

- id: d-2508
  level: B2
  topic: Work
  title: A coworker close to burnout
  voices: { Marisol: female, Gavin: male }
  sentences:
    - id: s-2508-00
      speaker: Marisol
      english: I hope I'm not overstepping, but you haven't seemed like yourself lately.
      korean: 주제넘은 말이 아니었으면 하는데, 요즘 평소 같지 않아 보여요.
      notes:
        - phrase: overstepping
          meaning: 선을 넘는
          explanation: 사적인 얘기를 조심스럽게 꺼낼 때 I hope I'm not과 함께 써요.
    - id: s-2508-01
      speaker: Gavin
      english: Is it that obvious? I stared at one email for forty minutes this morning.
      korean: 그렇게 티가 나요? 오늘 아침엔 메일 하나를 40분 동안 쳐다보고 있었어요.
    - id: s-2508-02
      speaker: Gavin
      english: I used to care about this work, and now I'm just going through the motions.
      spoken: I yoost to care about this work, and now I'm just going through the motions.
      korean: 예전엔 이 일에 애정이 있었는데 지금은 그냥 시늉만 하고 있어요.
      notes:
        - phrase: going through the motions
          meaning: 마음 없이 시늉만 하는
          explanation: 해야 하니까 몸만 움직일 뿐 의욕은 없는 상태를 말해요.
    - id: s-2508-03
      speaker: Marisol
      english: That sounds a lot like what I went through before I burned out.
      korean: 제가 번아웃 오기 전에 겪었던 거랑 많이 비슷하네요.
    - id: s-2508-04
      speaker: Gavin
      english: I keep telling myself that things will calm down after this project.
      korean: 이 프로젝트만 끝나면 좀 잠잠해질 거라고 계속 스스로를 달래고 있어요.
    - id: s-2508-05
      speaker: Marisol
      english: You said that about the last three, if I remember correctly.
      korean: 제 기억이 맞다면 지난 세 번도 그렇게 말했어요.
    - id: s-2508-06
      speaker: Gavin
      english: But if I take time off, the rest of you will have to pick up the slack.
      korean: 그래도 제가 쉬면 다른 분들이 그 몫을 메워야 하잖아요.
      notes:
        - phrase: pick up the slack
          meaning: 빈자리를 메우다
          explanation: 누군가 못 하게 된 일을 남은 사람들이 대신 떠맡는다는 뜻이에요.
    - id: s-2508-07
      speaker: Marisol
      english: We'd much rather cover for two weeks than lose you altogether.
      korean: 개빈 씨를 아예 잃느니 2주 메우는 게 훨씬 나아요.
    - id: s-2508-08
      speaker: Gavin
      english: All right, I'll raise it tomorrow, before I talk myself out of it.
      korean: 알겠어요, 마음 바뀌기 전에 내일 말씀드릴게요.

- id: d-2509
  level: B2
  topic: Work
  title: Always the one taking notes
  voices: { Warren: male, Ingrid: female }
  sentences:
    - id: s-2509-00
      speaker: Warren
      english: Ingrid, would you mind taking the minutes again, since you're so good at it?
      korean: 잉그리드 씨, 워낙 잘하시니까 이번에도 회의록 좀 맡아 주실래요?
      notes:
        - phrase: taking the minutes
          meaning: 회의록을 작성하는 것
          explanation: 복수형 minutes에는 '회의록'이라는 뜻이 있어요.
    - id: s-2509-01
      speaker: Ingrid
      english: I'd rather not this time, as it's hard to contribute while I'm typing.
      korean: 이번엔 사양할게요. 타자를 치면서는 의견을 내기가 어려워서요.
    - id: s-2509-02
      speaker: Ingrid
      english: Perhaps we could rotate, so everyone gets a chance to become good at it.
      korean: 돌아가면서 하면 어떨까요? 다들 잘하게 될 기회가 생기게요.
    - id: s-2509-03
      speaker: Warren
      english: Point taken. I'll go first, if somebody can lend me a pen.
      korean: 무슨 말인지 알겠어요. 누가 펜만 빌려주면 저부터 할게요.

- id: d-2510
  level: B2
  topic: Work
  title: Three days a week in the office
  voices: { Tamara: female, Mr. Wolfe: male }
  sentences:
    - id: s-2510-00
      speaker: Tamara
      english: I'm getting a lot of pushback from my team about the new attendance policy.
      korean: 새 출근 방침 때문에 팀원들 반발이 큽니다.
      notes:
        - phrase: pushback
          meaning: 반발
          explanation: 계획이나 지시에 대한 저항을 뜻해요. 셀 수 없는 명사라 a를 붙이지 않아요.
    - id: s-2510-01
      speaker: Mr. Wolfe
      english: Three days a week in the office hardly seems unreasonable to me.
      korean: 일주일에 사흘 출근이 무리한 요구 같지는 않은데요.
    - id: s-2510-02
      speaker: Tamara
      english: Their point is that they drive an hour just to sit on video calls.
      korean: 한 시간을 운전해 와서 결국 화상 회의만 한다는 게 팀원들 얘기예요.
    - id: s-2510-03
      speaker: Mr. Wolfe
      english: I hear that, but our new hires aren't learning the ropes from their bedrooms.
      korean: 그건 알겠는데, 신입들이 자기 방에서는 일을 못 배우고 있어요.
      notes:
        - phrase: learning the ropes
          meaning: 일의 요령을 익히는
          explanation: 선원이 돛의 밧줄 다루는 법을 배우던 데서 왔어요. 가르쳐 줄 때는 show you the ropes처럼 말해요.
    - id: s-2510-04
      speaker: Tamara
      english: I don't dispute that, but right now everyone comes in on different days.
      korean: 그 점은 저도 이견이 없어요. 그런데 지금은 다들 서로 다른 날에 나옵니다.
    - id: s-2510-05
      speaker: Tamara
      english: Two days with the whole team would achieve more than three at random.
      korean: 제각각 사흘 나오는 것보다 팀 전체가 이틀 모이는 게 더 효과적일 거예요.
    - id: s-2510-06
      speaker: Mr. Wolfe
      english: If I make an exception for you, every other department will want one.
      korean: 그 팀만 예외로 해 주면 다른 부서도 다 해 달라고 할 텐데요.
      notes:
        - phrase: make an exception
          meaning: 예외를 두다
          explanation: 누구를 위한 예외인지는 for 뒤에 말해요.
    - id: s-2510-07
      speaker: Tamara
      english: Then call it an experiment, and judge us on the results in June.
      korean: 그럼 시범 운영이라고 하시고, 6월에 결과로 판단해 주세요.
    - id: s-2510-08
      speaker: Mr. Wolfe
      english: I'm not entirely convinced, but you can have your three months.
      korean: 완전히 설득된 건 아니지만 석 달은 줄게요.

- id: d-2511
  level: B2
  topic: Work
  title: Tell me about a failure
  voices: { Interviewer: female, Malik: male }
  sentences:
    - id: s-2511-00
      speaker: Interviewer
      english: Could you walk me through a time when a project didn't go as planned?
      korean: 프로젝트가 계획대로 되지 않았던 경험을 차근차근 말씀해 주시겠어요?
      notes:
        - phrase: walk me through
          meaning: 순서대로 설명해 주다
          explanation: 결과만이 아니라 과정을 단계별로 듣고 싶을 때 써요.
    - id: s-2511-01
      speaker: Malik
      english: I once introduced a new inventory system that almost nobody ended up using.
      korean: 새 재고 시스템을 도입했는데 결국 거의 아무도 쓰지 않은 적이 있습니다.
    - id: s-2511-02
      speaker: Malik
      english: It looked perfect on paper, but it required a touch screen.
      korean: 이론상으로는 완벽했는데 터치스크린을 써야 했죠.
      notes:
        - phrase: on paper
          meaning: 이론상으로는
          explanation: 계획이나 서류로는 좋지만 실제로는 다르다는 뜻을 담아요.
    - id: s-2511-03
      speaker: Interviewer
      english: I'm not sure I follow. Why would that have been a problem?
      korean: 잘 이해가 안 되네요. 그게 왜 문제가 됐죠?
    - id: s-2511-04
      speaker: Malik
      english: It was a frozen food warehouse, so everyone wore thick gloves all day.
      korean: 냉동식품 창고라서 다들 온종일 두꺼운 장갑을 끼고 있었거든요.
    - id: s-2511-05
      speaker: Malik
      english: In hindsight, one afternoon on the floor would have saved us six months.
      korean: 돌이켜 보면 현장에 반나절만 나가 봤어도 여섯 달을 아꼈을 겁니다.
      notes:
        - phrase: In hindsight
          meaning: 지나고 보니
          explanation: 당시에는 몰랐던 것을 뒤늦게 깨달았을 때 써요. would have나 should have와 잘 어울려요.
    - id: s-2511-06
      speaker: Interviewer
      english: And how has that changed the way you approach things now?
      korean: 그 일로 지금은 일하는 방식이 어떻게 달라졌나요?
    - id: s-2511-07
      speaker: Malik
      english: I won't propose anything until I've worked a shift with the people it affects.
      korean: 영향을 받을 분들과 같이 근무해 보기 전에는 아무것도 제안하지 않습니다.
    - id: s-2511-08
      speaker: Interviewer
      english: That's refreshing, since most candidates just tell me they work too hard.
      korean: 신선하네요. 지원자 대부분은 일을 너무 열심히 하는 게 문제라고만 하거든요.

- id: d-2512
  level: B2
  topic: Work
  title: A number I can't give you yet
  voices: { Director: female, Sanjay: male }
  sentences:
    - id: s-2512-00
      speaker: Director
      english: Roughly how many customers did we lose after the price increase?
      korean: 가격을 올린 뒤에 고객이 대략 얼마나 빠졌죠?
    - id: s-2512-01
      speaker: Sanjay
      english: I couldn't tell you off the top of my head, and I'd hate to guess wrong.
      korean: 지금 바로는 말씀드리기 어렵습니다. 짐작으로 틀린 답을 드리고 싶지도 않고요.
      notes:
        - phrase: I'd hate to
          meaning: ~하고 싶지는 않다
          explanation: 피하고 싶은 결과를 내세워 정중하게 거절하거나 미룰 때 써요.
    - id: s-2512-02
      speaker: Sanjay
      english: Let me pull the exact figures and get back to you within the hour.
      korean: 정확한 수치를 뽑아서 한 시간 안에 말씀드리겠습니다.

- id: d-2513
  level: B2
  topic: Work
  title: Managing a former teammate
  voices: { Jocelyn: female, Drew: male }
  sentences:
    - id: s-2513-00
      speaker: Jocelyn
      english: This is awkward, because a month ago we were complaining about the boss together.
      korean: 좀 어색하네요. 한 달 전만 해도 우리 같이 팀장 흉을 봤잖아요.
    - id: s-2513-01
      speaker: Drew
      english: And now you are the boss, so I'm guessing this isn't about lunch.
      korean: 그런데 이제 팀장님이 되셨으니, 점심 얘기는 아니겠네요.
    - id: s-2513-02
      speaker: Jocelyn
      english: You've strolled in late to the last four team meetings, and people have noticed.
      korean: 최근 팀 회의에 네 번 다 느긋하게 늦게 왔어요. 다들 눈치챘고요.
    - id: s-2513-03
      speaker: Drew
      english: Come on, you know I always get my work done in the end.
      korean: 에이, 제가 결국 할 일은 다 하는 거 아시잖아요.
    - id: s-2513-04
      speaker: Jocelyn
      english: I do, but if I let it slide, it looks like I'm playing favorites.
      korean: 알죠. 그래도 그냥 넘어가면 제가 편애하는 것처럼 보여요.
      notes:
        - phrase: let it slide
          meaning: 눈감아 주다
          explanation: 잘못인 줄 알면서 문제 삼지 않고 넘어간다는 뜻이에요.
    - id: s-2513-05
      speaker: Drew
      english: I suppose I have been taking our friendship for granted a bit.
      korean: 제가 친하다는 걸 좀 당연하게 여기긴 했나 봐요.
    - id: s-2513-06
      speaker: Drew
      english: It never occurred to me that I was putting you in a tough spot.
      korean: 곤란하게 만들고 있다는 생각은 전혀 못 했어요.
      notes:
        - phrase: It never occurred to me
          meaning: 생각조차 못 했다
          explanation: occur to는 생각이 문득 떠오른다는 뜻이에요. 사람은 to 뒤에 와요.
    - id: s-2513-07
      speaker: Jocelyn
      english: Just be there at nine, and we'll never have to do this again.
      korean: 아홉 시에만 와 줘요. 그럼 이런 얘기 다시는 안 해도 돼요.

- id: d-2514
  level: B2
  topic: Work
  title: Changing the date on a contract
  voices: { Stuart: male, Minji: female }
  sentences:
    - id: s-2514-00
      speaker: Stuart
      english: I need you to put last Friday's date on this contract so it counts toward the third quarter.
      korean: 3분기 실적에 잡히게 이 계약서 날짜를 지난 금요일로 적어 줘요.
    - id: s-2514-01
      speaker: Minji
      english: But the client didn't sign it until this morning, unless I'm missing something.
      korean: 제가 잘못 안 게 아니라면 고객은 오늘 아침에야 서명했는데요.
      notes:
        - phrase: unless I'm missing something
          meaning: 내가 놓친 게 없다면
          explanation: 상대 말이 이상할 때 곧바로 틀렸다고 하지 않고 여지를 남겨요.
    - id: s-2514-02
      speaker: Stuart
      english: They'd agreed in principle by Friday, so it's really a gray area.
      korean: 금요일에 이미 큰 틀에서는 합의했으니까 사실 애매한 부분이죠.
      notes:
        - phrase: a gray area
          meaning: 옳고 그름이 모호한 영역
          explanation: 규정이 분명하지 않아 흑백을 가리기 어려운 경우를 말해요.
    - id: s-2514-03
      speaker: Minji
      english: I doubt the auditors would see it that way, and I'm not comfortable doing it.
      korean: 감사인들은 그렇게 안 볼 것 같고, 저도 그렇게는 못 하겠습니다.
      notes:
        - phrase: I'm not comfortable
          meaning: ~하기는 곤란하다
          explanation: 부드럽게 들리지만 직장에서는 분명한 거절로 받아들여져요.
    - id: s-2514-04
      speaker: Stuart
      english: You do realize that the whole team's bonus is riding on this deal?
      korean: 팀 전체 성과급이 이 계약에 달려 있다는 건 알고 있죠?
    - id: s-2514-05
      speaker: Minji
      english: Mine included, but it's my signature that goes on the report.
      korean: 제 것도 포함해서요. 하지만 보고서에 들어가는 건 제 서명이에요.
    - id: s-2514-06
      speaker: Minji
      english: What I can do is write to the director and explain how close we came.
      korean: 대신 이사님께 우리가 목표에 얼마나 근접했는지 설명하는 메일은 쓸 수 있어요.
    - id: s-2514-07
      speaker: Stuart
      english: I'm not happy about it, but fine. Forget I asked.
      korean: 마음에 들진 않지만 알겠어요. 못 들은 걸로 해요.

- id: d-2515
  level: B2
  topic: Work
  title: Too good for the job?
  voices: { Owner: male, Lorraine: female }
  sentences:
    - id: s-2515-00
      speaker: Owner
      english: Frankly, you seem overqualified, and I worry you'd be bored within a month.
      korean: 솔직히 경력이 넘치셔서 한 달 안에 지루해지실까 봐 걱정입니다.
      notes:
        - phrase: overqualified
          meaning: 자리에 비해 경력이 넘치는
          explanation: 칭찬 같지만 채용에서는 금방 나갈까 걱정된다는 뜻으로 자주 쓰여요.
    - id: s-2515-01
      speaker: Lorraine
      english: I spent fifteen years running a department, and what I missed was the actual work.
      korean: 15년간 부서를 이끌었는데, 그동안 그리웠던 건 실무였어요.
    - id: s-2515-02
      speaker: Owner
      english: So it wouldn't bother you to report to someone half your age?
      korean: 그럼 나이가 절반인 사람 밑에서 일해도 괜찮으시겠어요?
      notes:
        - phrase: report to
          meaning: ~의 지휘를 받다
          explanation: 보고서를 낸다는 뜻보다 누가 직속 상사인지를 나타내는 말로 많이 써요.
    - id: s-2515-03
      speaker: Lorraine
      english: If that person handles the budget meetings, I'll be nothing but grateful.
      korean: 그분이 예산 회의를 맡아 주신다면 그저 고마울 따름이죠.

- id: d-2516
  level: B2
  topic: Work
  title: The position is being eliminated
  voices: { Ms. Reyes: female, Alan: male }
  sentences:
    - id: s-2516-00
      speaker: Ms. Reyes
      english: Alan, there's no easy way to say this, so I won't drag it out.
      korean: 앨런 씨, 어떻게 말해도 어려운 얘기라 길게 끌지 않을게요.
      notes:
        - phrase: drag it out
          meaning: 질질 끌다
          explanation: 괴로운 일을 필요 이상으로 오래 이어 간다는 뜻이에요.
    - id: s-2516-01
      speaker: Ms. Reyes
      english: The company is closing the print division, and your position is being eliminated.
      korean: 회사가 인쇄 사업부를 닫게 돼서 앨런 씨 자리가 없어집니다.
    - id: s-2516-02
      speaker: Alan
      english: I knew sales were down, but I never imagined it would come to this.
      korean: 매출이 떨어진 건 알았지만 이 지경까지 올 줄은 몰랐습니다.
      notes:
        - phrase: come to this
          meaning: 이 지경에 이르다
          explanation: 상황이 나빠져 바라지 않던 결과에 닿았을 때 써요.
    - id: s-2516-03
      speaker: Alan
      english: Was there anything I could have done to prevent it?
      korean: 제가 뭔가 했더라면 막을 수 있었을까요?
    - id: s-2516-04
      speaker: Ms. Reyes
      english: Nothing at all. This is no reflection on you or your performance.
      korean: 전혀요. 앨런 씨나 앨런 씨의 성과에 문제가 있어서가 아니에요.
      notes:
        - phrase: no reflection on
          meaning: ~의 잘못을 뜻하지 않는
          explanation: 나쁜 결과가 그 사람의 능력에 대한 평가는 아니라고 할 때 써요.
    - id: s-2516-05
      speaker: Alan
      english: Forgive me, but that's not much comfort after eleven years.
      korean: 죄송하지만 11년을 일한 사람한테는 별로 위로가 안 되네요.
    - id: s-2516-06
      speaker: Alan
      english: I turned down another offer in March because you told me we were safe.
      korean: 우리는 괜찮다고 하셔서 3월에 다른 회사 제안도 거절했는데요.
    - id: s-2516-07
      speaker: Ms. Reyes
      english: I believed it at the time, and you have every right to be angry.
      korean: 그때는 저도 그렇게 믿었어요. 화내시는 게 당연해요.
      notes:
        - phrase: have every right to
          meaning: ~하는 것이 지극히 당연하다
          explanation: every가 right를 강조해서 상대의 감정이 정당하다고 인정해 줘요.
    - id: s-2516-08
      speaker: Alan
      english: So where does that leave me, practically speaking?
      korean: 그럼 현실적으로 저는 어떻게 되는 겁니까?
    - id: s-2516-09
      speaker: Ms. Reyes
      english: You'll get five months of severance pay, and your health insurance continues through December.
      korean: 퇴직 위로금으로 다섯 달 치가 나오고, 건강 보험은 12월 말까지 유지돼요.
      notes:
        - phrase: severance pay
          meaning: 퇴직 위로금
          explanation: 미국에서는 주로 회사 사정으로 내보낼 때 주는 돈이에요. 한국의 법정 퇴직금과는 달라요.
    - id: s-2516-10
      speaker: Alan
      english: My wife has surgery scheduled for January, so December isn't going to be enough.
      korean: 아내 수술이 1월에 잡혀 있어서 12월까지로는 부족합니다.
    - id: s-2516-11
      speaker: Ms. Reyes
      english: I wasn't aware of that, and I'll push hard to get it extended.
      korean: 그건 몰랐어요. 연장되도록 강하게 요청할게요.
    - id: s-2516-12
      speaker: Alan
      english: Am I expected to sign these papers before I leave the room?
      korean: 이 방을 나가기 전에 이 서류에 서명해야 하나요?
    - id: s-2516-13
      speaker: Ms. Reyes
      english: No, take them home, and by all means have a lawyer look them over.
      korean: 아니요, 집에 가져가세요. 변호사에게 검토받으셔도 얼마든지 좋고요.
      notes:
        - phrase: by all means
          meaning: 얼마든지, 꼭
          explanation: 흔쾌히 허락하거나 권할 때 써요. '수단을 가리지 않고'라는 뜻이 아니에요.
    - id: s-2516-14
      speaker: Ms. Reyes
      english: I also know two publishers who'd be lucky to have you, whenever you're ready.
      korean: 그리고 마음의 준비가 되시면, 앨런 씨를 반길 출판사도 두 곳 알고 있어요.
    - id: s-2516-15
      speaker: Alan
      english: Ask me next week, because I can't really think straight right now.
      korean: 다음 주에 물어봐 주세요. 지금은 생각이 제대로 안 되네요.
    - id: s-2516-16
      speaker: Ms. Reyes
      english: Of course. The room is yours for as long as you need it.
      korean: 그럼요. 이 방은 필요한 만큼 쓰세요.

- id: d-2517
  level: B2
  topic: Work
  title: The new hire earns more
  voices: { Petra: female, Lionel: male }
  sentences:
    - id: s-2517-00
      speaker: Petra
      english: I just found out that the guy I'm training makes eight thousand more than I do.
      korean: 내가 가르치는 신입이 나보다 8천 달러 더 받는다는 걸 방금 알았어.
    - id: s-2517-01
      speaker: Lionel
      english: Ouch. How did that even come up in conversation?
      korean: 아이고. 그런 얘기가 어쩌다 나온 거야?
    - id: s-2517-02
      speaker: Petra
      english: He let it slip while he was complaining about how little we're paid.
      korean: 우리 월급이 너무 적다고 불평하다가 무심코 말하더라.
      notes:
        - phrase: let it slip
          meaning: 무심코 말해 버리다
          explanation: 말할 생각이 없던 정보가 입 밖으로 새어 나왔다는 뜻이에요.
    - id: s-2517-03
      speaker: Lionel
      english: Salaries must have gone up since you were hired, and yours never caught up.
      korean: 너 입사한 뒤로 연봉 시세가 올랐는데 네 건 못 따라간 모양이네.
    - id: s-2517-04
      speaker: Petra
      english: So I'm essentially being punished for staying loyal to the company.
      korean: 그러니까 회사에 의리를 지킨 대가로 손해를 보는 셈이잖아.
    - id: s-2517-05
      speaker: Petra
      english: I have half a mind to walk in there tomorrow and quit.
      korean: 내일 들어가서 확 그만둬 버릴까 싶어.
      notes:
        - phrase: have half a mind to
          meaning: 확 ~해 버릴까 싶다
          explanation: 화가 나서 하는 말로, 실제로는 하지 않을 가능성이 커요.
    - id: s-2517-06
      speaker: Lionel
      english: I don't blame you, but you'd have more leverage with another offer in hand.
      korean: 그럴 만도 해. 그래도 다른 데서 받은 제안이 있으면 협상하기 더 유리할 거야.
      notes:
        - phrase: leverage
          meaning: 협상력
          explanation: 지렛대의 힘에서 온 말로, 상대를 움직일 수 있는 유리한 조건을 가리켜요.
    - id: s-2517-07
      speaker: Petra
      english: Fine, I'll be strategic tomorrow, but tonight I intend to stay furious.
      korean: 알았어, 전략은 내일 짤게. 오늘 밤은 계속 화나 있을 거야.

- id: d-2518
  level: B2
  topic: Work
  title: Left out of the loop
  voices: { Odette: female, Byron: male }
  sentences:
    - id: s-2518-00
      speaker: Odette
      english: It was a little embarrassing to learn about the new deadline from the client.
      korean: 바뀐 마감일을 고객한테 듣게 돼서 좀 민망했어요.
    - id: s-2518-01
      speaker: Byron
      english: I could have sworn you were on that email, but apparently I left you off.
      korean: 분명히 그 메일에 넣은 줄 알았는데 제가 빠뜨렸나 보네요.
      notes:
        - phrase: could have sworn
          meaning: 틀림없이 ~인 줄 알았다
          explanation: 맹세할 만큼 확신했는데 사실이 아니었을 때 써요.
    - id: s-2518-02
      speaker: Odette
      english: I managed to bluff my way through, but please keep me in the loop.
      korean: 아는 척하면서 겨우 넘겼어요. 앞으로는 저한테도 꼭 공유해 주세요.
      notes:
        - phrase: keep me in the loop
          meaning: 진행 상황을 계속 알려 주다
          explanation: 정보가 도는 고리 안에 넣어 달라는 말이에요. 소식을 못 듣는 상태는 out of the loop예요.

- id: d-2519
  level: B2
  topic: Work
  title: The supplier raises its prices
  voices: { Mr. Bauer: male, Yeonju: female }
  sentences:
    - id: s-2519-00
      speaker: Mr. Bauer
      english: With the cost of cotton where it is, we have no choice but to raise prices twelve percent.
      korean: 면화 가격이 이렇다 보니 단가를 12퍼센트 올릴 수밖에 없습니다.
      notes:
        - phrase: have no choice but to
          meaning: ~할 수밖에 없다
          explanation: 원해서가 아니라 어쩔 수 없다는 점을 내세워요. 뒤에는 동사원형이 와요.
    - id: s-2519-01
      speaker: Yeonju
      english: I sympathize, but an increase that size would wipe out our margin.
      korean: 사정은 이해하지만 그 정도로 오르면 저희는 남는 게 없어요.
    - id: s-2519-02
      speaker: Mr. Bauer
      english: Bear in mind that we haven't touched our prices in four years.
      korean: 저희가 4년 동안 가격을 건드리지 않았다는 점도 생각해 주십시오.
      notes:
        - phrase: Bear in mind
          meaning: ~을 염두에 두세요
          explanation: 판단하기 전에 고려해 달라고 사실 하나를 상기시킬 때 써요.
    - id: s-2519-03
      speaker: Yeonju
      english: Which is exactly why I'm talking to you rather than to your competitors.
      korean: 바로 그래서 경쟁 업체가 아니라 사장님과 얘기하고 있는 거예요.
    - id: s-2519-04
      speaker: Yeonju
      english: If we committed to a two-year contract, could you meet us halfway?
      korean: 저희가 2년 계약을 약속하면 절반쯤 양보해 주실 수 있나요?
      notes:
        - phrase: meet us halfway
          meaning: 서로 양보해 절충하다
          explanation: 양쪽이 조금씩 물러나 중간에서 합의하자는 말이에요.
    - id: s-2519-05
      speaker: Mr. Bauer
      english: Six percent would be a stretch, but I could live with eight.
      korean: 6퍼센트는 무리고, 8퍼센트면 받아들일 수 있겠습니다.
    - id: s-2519-06
      speaker: Yeonju
      english: Make it seven, and we'll pay in thirty days instead of sixty.
      korean: 7퍼센트로 해 주시면 대금을 60일이 아니라 30일 안에 드릴게요.
    - id: s-2519-07
      speaker: Mr. Bauer
      english: You drive a hard bargain, but I'll have the paperwork ready by Monday.
      korean: 협상을 참 야무지게 하시네요. 월요일까지 서류를 준비해 두겠습니다.

- id: d-2520
  level: B2
  topic: Work
  title: Too many check-ins
  voices: { Ezra: male, Connie: female }
  sentences:
    - id: s-2520-00
      speaker: Ezra
      english: Please don't take this the wrong way, but is there a problem with my work?
      korean: 오해 없이 들어 주셨으면 하는데, 제 일에 무슨 문제가 있나요?
      notes:
        - phrase: take this the wrong way
          meaning: 이 말을 오해하다
          explanation: don't와 함께 써서 기분 상할 수 있는 얘기에 미리 양해를 구해요.
    - id: s-2520-01
      speaker: Connie
      english: Not in the slightest. What on earth gave you that impression?
      korean: 전혀요. 대체 왜 그런 생각을 했어요?
    - id: s-2520-02
      speaker: Ezra
      english: You asked for an update five times yesterday, twice while I was at lunch.
      spoken: You asked for an up-date five times yesterday, twice while I was at lunch.
      korean: 어제 진행 상황을 다섯 번 물으셨어요. 두 번은 제가 점심 먹을 때였고요.
    - id: s-2520-03
      speaker: Ezra
      english: It's hard to concentrate when I feel like someone's breathing down my neck.
      korean: 누가 바짝 붙어서 지켜보는 느낌이 들면 집중하기가 어렵습니다.
      notes:
        - phrase: breathing down my neck
          meaning: 바짝 붙어 감시하는
          explanation: 숨결이 목에 닿을 만큼 가까이서 재촉한다는 뜻이에요.
    - id: s-2520-04
      speaker: Connie
      english: I got caught off guard by the director last month, and I may have overreacted.
      korean: 지난달에 이사님 질문에 허를 찔린 뒤로 제가 좀 과하게 굴었나 봐요.
      notes:
        - phrase: caught off guard
          meaning: 허를 찔린
          explanation: 준비가 안 된 상태에서 질문이나 사건을 맞았을 때 써요.
    - id: s-2520-05
      speaker: Ezra
      english: What if I sent you a short summary at four every afternoon?
      korean: 매일 오후 네 시에 간단히 정리해서 보내 드리면 어떨까요?
    - id: s-2520-06
      speaker: Ezra
      english: That way, you'd always have an answer ready without having to chase me.
      korean: 그러면 저를 찾지 않으셔도 늘 답하실 수 있잖아요.
    - id: s-2520-07
      speaker: Connie
      english: Let's try it, and feel free to call me out if I slip back.
      korean: 그렇게 해 봐요. 제가 또 그러면 편하게 지적해 줘요.

- id: d-2521
  level: B2
  topic: Work
  title: What went wrong with the shipment
  voices: { Audrey: female, Nolan: male, Kiran: male-2 }
  sentences:
    - id: s-2521-00
      speaker: Audrey
      english: We're not here to point fingers, but two thousand chairs went to the wrong Portland.
      korean: 누구 탓을 하려고 모인 건 아니지만, 의자 이천 개가 엉뚱한 포틀랜드로 갔어요.
      notes:
        - phrase: point fingers
          meaning: 남 탓을 하다
          explanation: 손가락질하며 책임을 떠넘기는 모습에서 온 말이에요.
    - id: s-2521-01
      speaker: Nolan
      english: In my defense, the order form didn't say whether it was Maine or Oregon.
      korean: 변명을 하자면, 주문서에 메인주인지 오리건주인지 안 적혀 있었어요.
    - id: s-2521-02
      speaker: Kiran
      english: They've been our customer for nine years, so I assumed it went without saying.
      korean: 9년 된 거래처라 말 안 해도 당연히 아는 줄 알았죠.
      notes:
        - phrase: went without saying
          meaning: 말할 필요도 없었다
          explanation: 너무 당연해서 굳이 밝히지 않아도 된다는 뜻이에요.
    - id: s-2521-03
      speaker: Nolan
      english: It might have, if I'd been working here for more than three weeks.
      korean: 제가 여기서 3주 넘게 일했더라면 그랬겠죠.
    - id: s-2521-04
      speaker: Audrey
      english: What puzzles me is how the system accepted an address with no state.
      korean: 제가 의아한 건 주 이름도 없는 주소를 시스템이 어떻게 받아 줬느냐는 거예요.
    - id: s-2521-05
      speaker: Kiran
      english: We switched that check off last year because it was slowing us down.
      korean: 일이 느려진다고 작년에 그 확인 기능을 꺼 놨어요.
    - id: s-2521-06
      speaker: Audrey
      english: Then this was bound to happen sooner or later, no matter who was on duty.
      korean: 그럼 누가 근무했든 언젠가는 터질 일이었네요.
      notes:
        - phrase: was bound to
          meaning: ~할 수밖에 없었다
          explanation: 조건을 보면 그런 결과가 뻔했다는 뜻이에요.
    - id: s-2521-07
      speaker: Kiran
      english: I'll have it turned back on today, and I owe Nolan an apology.
      korean: 오늘 다시 켜 놓도록 할게요. 놀런 씨한테는 사과해야겠네요.
    - id: s-2521-08
      speaker: Nolan
      english: I'd settle for some help finding four trucks in Maine.
      korean: 사과는 됐고 메인주에서 트럭 네 대 구하는 것만 도와주세요.

- id: d-2522
  level: B2
  topic: Work
  title: What "interesting" really means
  voices: { Jaewon: male, Holly: female }
  sentences:
    - id: s-2522-00
      speaker: Jaewon
      english: The director said my proposal was interesting, so I've started hiring people for it.
      korean: 이사님이 제 제안이 흥미롭다고 하셔서 같이 할 사람을 뽑기 시작했어요.
    - id: s-2522-01
      speaker: Holly
      english: Hold on, do you happen to remember what she said right after that?
      korean: 잠깐만요, 혹시 그 바로 다음에 뭐라고 하셨는지 기억나요?
      notes:
        - phrase: do you happen to
          meaning: 혹시 ~하나요
          explanation: 상대가 모를 수도 있다고 여기며 부담 없이 물을 때 써요.
    - id: s-2522-02
      speaker: Jaewon
      english: She said we should circle back to it at some point down the road.
      korean: 나중에 언젠가 다시 얘기해 보자고 하셨어요.
      notes:
        - phrase: circle back
          meaning: 나중에 다시 논의하다
          explanation: 회사에서 흔히 쓰는 말이에요. 날짜가 없으면 완곡한 보류일 때가 많아요.
    - id: s-2522-03
      speaker: Holly
      english: I hate to burst your bubble, but around here that usually means no.
      korean: 찬물 끼얹기는 싫지만 여기서는 그게 보통 거절이라는 뜻이에요.
      notes:
        - phrase: burst your bubble
          meaning: 기대를 깨다
          explanation: 들떠 있는 사람에게 현실을 알려 줄 때 I hate to와 함께 써요.
    - id: s-2522-04
      speaker: Jaewon
      english: I was always told that Americans say exactly what they think.
      korean: 미국 사람들은 생각하는 그대로 말한다고 늘 들었는데요.
    - id: s-2522-05
      speaker: Holly
      english: We like to believe that, but we wrap bad news in a lot of compliments.
      korean: 우리도 그렇게 믿고 싶어 하는데, 나쁜 소식은 칭찬으로 겹겹이 싸서 줘요.
    - id: s-2522-06
      speaker: Jaewon
      english: Then how am I supposed to tell when she actually likes something?
      korean: 그럼 정말 마음에 들어 하시는 건 어떻게 알아요?
    - id: s-2522-07
      speaker: Holly
      english: She'll ask what it costs and start picking it apart.
      korean: 비용이 얼마냐고 묻고 조목조목 따지기 시작하실 거예요.
    - id: s-2522-08
      speaker: Jaewon
      english: In that case, I have a couple of awkward phone calls to make.
      korean: 그렇다면 민망한 전화를 두어 통 해야겠네요.

- id: d-2523
  level: B2
  topic: Work
  title: Not another committee
  voices: { Floyd: male, Amara: female }
  sentences:
    - id: s-2523-00
      speaker: Floyd
      english: Your name came up as the ideal person to chair the office renovation committee.
      korean: 사무실 리모델링 위원장으로 아마라 씨가 적임이라는 얘기가 나왔어요.
    - id: s-2523-01
      speaker: Amara
      english: I'm flattered, but I'm spread pretty thin as it is.
      korean: 좋게 봐 주셔서 감사한데, 지금도 벌여 놓은 일이 너무 많아요.
      notes:
        - phrase: spread pretty thin
          meaning: 여러 일에 치여 여력이 없는
          explanation: 버터를 너무 얇게 펴 바른 것처럼 힘이 여기저기 분산됐다는 뜻이에요.
    - id: s-2523-02
      speaker: Floyd
      english: It would only be an hour a week, or two at the very most.
      korean: 일주일에 한 시간, 아무리 많아도 두 시간이면 돼요.
    - id: s-2523-03
      speaker: Amara
      english: That's what you said about the other three committees I'm on.
      korean: 제가 들어가 있는 다른 위원회 세 개도 그렇게 말씀하셨어요.

- id: d-2524
  level: B2
  topic: Work
  title: Two years in Singapore
  voices: { Celeste: female, Damon: male }
  sentences:
    - id: s-2524-00
      speaker: Celeste
      english: They've asked me to head up the Singapore office for the next two years.
      korean: 회사에서 앞으로 2년 동안 싱가포르 지사를 맡아 달래.
      notes:
        - phrase: head up
          meaning: (조직을) 이끌다
          explanation: 부서나 프로젝트의 책임자가 된다는 뜻이에요.
    - id: s-2524-01
      speaker: Damon
      english: That's huge! So why do you look like you've just been fired?
      korean: 대단한데! 그런데 왜 방금 잘린 사람 같은 얼굴이야?
    - id: s-2524-02
      speaker: Celeste
      english: Because your business is finally taking off, and I can't ask you to leave it.
      korean: 자기 사업이 이제야 잘되기 시작했는데 두고 가자고 할 수가 없잖아.
      notes:
        - phrase: taking off
          meaning: 잘나가기 시작하는
          explanation: 비행기가 이륙하듯 사업이나 인기가 빠르게 오를 때 써요.
    - id: s-2524-03
      speaker: Damon
      english: Leaving me out of it for a second, would you want to go?
      korean: 내 사정은 잠깐 빼고 생각해 봐. 가고 싶어?
    - id: s-2524-04
      speaker: Celeste
      english: In a heartbeat. I've been working toward something like this for ten years.
      korean: 두말할 것도 없지. 10년 동안 이런 기회를 보고 달려왔으니까.
      notes:
        - phrase: In a heartbeat
          meaning: 망설임 없이 당장
          explanation: 심장이 한 번 뛸 사이에 결정할 만큼 원한다는 뜻이에요.
    - id: s-2524-05
      speaker: Damon
      english: Then I'd hate to be the reason you spent the next ten wondering.
      korean: 그럼 나 때문에 앞으로 10년을 아쉬워하며 사는 건 싫어.
    - id: s-2524-06
      speaker: Damon
      english: I can't move right away, but I could probably join you by the summer.
      korean: 당장은 못 가도 여름쯤엔 아마 따라갈 수 있을 거야.
    - id: s-2524-07
      speaker: Celeste
      english: That's six months apart, and I don't want us to pretend it would be easy.
      korean: 여섯 달을 떨어져 지내는 거야. 쉬울 것처럼 말하진 않았으면 해.
    - id: s-2524-08
      speaker: Damon
      english: It won't be, so ask them how many flights home they're willing to pay for.
      korean: 쉽진 않겠지. 그러니까 집에 오는 항공편을 몇 번이나 대 줄 건지 물어봐.

- id: d-2525
  level: B2
  topic: Work
  title: An honest exit interview
  voices: { Rochelle: female, Tristan: male }
  sentences:
    - id: s-2525-00
      speaker: Rochelle
      english: On the form, you wrote that you're leaving to pursue new challenges.
      korean: 서류에는 새로운 도전을 위해 퇴사한다고 적으셨네요.
    - id: s-2525-01
      speaker: Rochelle
      english: That's what everyone writes, so I was hoping you might elaborate.
      korean: 다들 그렇게 적어서요. 좀 더 자세히 말씀해 주실 수 있을까 해요.
    - id: s-2525-02
      speaker: Tristan
      english: It's a small industry, and I'd prefer not to burn any bridges.
      korean: 업계가 좁아서 누구와도 척지고 싶지 않습니다.
      notes:
        - phrase: burn any bridges
          meaning: 관계를 돌이킬 수 없게 끊다
          explanation: 건너온 다리를 태우면 돌아갈 수 없다는 데서 온 말이에요. 퇴사할 때 자주 나와요.
    - id: s-2525-03
      speaker: Rochelle
      english: Understood. I report on patterns, and your name won't be attached to anything.
      korean: 이해합니다. 저는 공통된 경향만 보고하고, 이름은 어디에도 안 들어가요.
    - id: s-2525-04
      speaker: Tristan
      english: Well, haven't you wondered why five people have left my team this year?
      korean: 그럼, 올해 저희 팀에서 왜 다섯 명이나 나갔는지 궁금하지 않으셨어요?
    - id: s-2525-05
      speaker: Rochelle
      english: We'd chalked it up to salaries, since our competitors have been paying more.
      korean: 경쟁사들이 더 많이 주니까 연봉 때문이라고 봤어요.
      notes:
        - phrase: chalked it up to
          meaning: ~ 탓으로 여겼다
          explanation: 확실한 증거 없이 원인을 어떤 것으로 돌릴 때 써요.
    - id: s-2525-06
      speaker: Tristan
      english: I'm actually taking a pay cut, if that tells you anything.
      korean: 참고가 되실지 모르겠는데, 저는 오히려 연봉을 깎고 갑니다.
    - id: s-2525-07
      speaker: Rochelle
      english: It tells me quite a lot. Is this about your manager?
      korean: 많은 참고가 되네요. 팀장님 때문인가요?
    - id: s-2525-08
      speaker: Tristan
      english: Not exactly, since she shields us from as much as she can.
      korean: 꼭 그렇진 않아요. 팀장님은 최대한 저희를 막아 주시거든요.
    - id: s-2525-09
      speaker: Tristan
      english: It boils down to the fact that senior management changes direction every month.
      korean: 결국은 경영진이 매달 방향을 바꾼다는 게 문제예요.
      notes:
        - phrase: boils down to
          meaning: 결국 ~로 요약된다
          explanation: 국물을 졸이면 핵심만 남듯 가장 근본적인 이유를 말할 때 써요.
    - id: s-2525-10
      speaker: Tristan
      english: In three years, not one thing I've worked on has seen the light of day.
      korean: 3년 동안 제가 한 일 중에 세상에 나온 게 하나도 없어요.
      notes:
        - phrase: seen the light of day
          meaning: 세상에 나온
          explanation: 우리말 '빛을 보다'와 같아요. 주로 부정문에 써요.
    - id: s-2525-11
      speaker: Rochelle
      english: Was there a particular moment when you decided you'd had enough?
      korean: 더는 안 되겠다고 마음먹은 순간이 따로 있었나요?
    - id: s-2525-12
      speaker: Tristan
      english: The last straw was missing my brother's wedding rehearsal for a project that had already been canceled.
      korean: 이미 취소된 프로젝트 때문에 형 결혼식 리허설에 못 간 게 결정타였어요.
      notes:
        - phrase: The last straw
          meaning: 더는 못 참게 만든 일
          explanation: 짐을 잔뜩 진 낙타가 마지막 지푸라기 하나에 쓰러진다는 속담에서 왔어요.
    - id: s-2525-13
      speaker: Rochelle
      english: Do you mean to say that nobody had bothered to tell you?
      korean: 아무도 그걸 알려 주지 않았다는 말씀이세요?
    - id: s-2525-14
      speaker: Tristan
      english: We found out the following Tuesday, from the company newsletter.
      korean: 그다음 화요일에 사보를 보고 알았어요.
    - id: s-2525-15
      speaker: Rochelle
      english: I can't guarantee they'll listen, but this is going at the top of my report.
      korean: 위에서 들을지는 장담 못 하지만, 이 문제는 보고서 맨 위에 올릴게요.
    - id: s-2525-16
      speaker: Tristan
      english: I hope they do, because there are some good people still sitting up there.
      korean: 들었으면 좋겠네요. 아직 좋은 사람들이 남아 있으니까요.

- id: d-2526
  level: B2
  topic: Work
  title: A joke that went too far
  voices: { Sylvia: female, Mitch: male }
  sentences:
    - id: s-2526-00
      speaker: Sylvia
      english: I'm sure you didn't mean any harm, but that joke about Tomas's accent was out of line.
      korean: 악의가 없었던 건 알지만 토마스 씨 억양을 두고 한 농담은 선을 넘었어요.
      notes:
        - phrase: out of line
          meaning: 도를 넘은
          explanation: 말이나 행동이 그 자리에 부적절했다고 분명히 지적하는 표현이에요.
    - id: s-2526-01
      speaker: Mitch
      english: He laughed along with everyone else, so I figured he didn't mind.
      korean: 본인도 다 같이 웃길래 괜찮은 줄 알았어요.
    - id: s-2526-02
      speaker: Sylvia
      english: What else could he have done? He didn't say another word for the whole meeting.
      korean: 그럼 달리 어쩌겠어요? 그 뒤로 회의 내내 한마디도 안 했잖아요.
    - id: s-2526-03
      speaker: Mitch
      english: I hadn't noticed that. I'll catch him before he leaves and apologize properly.
      korean: 그건 몰랐네요. 퇴근하기 전에 찾아가서 제대로 사과할게요.

- id: d-2527
  level: B2
  topic: Work
  title: Choosing between two candidates
  voices: { Harriet: female, Joel: male, Emeka: male-2 }
  sentences:
    - id: s-2527-00
      speaker: Harriet
      english: We've narrowed it down to two candidates, and I'd like a decision this week.
      korean: 후보를 둘로 좁혔으니 이번 주에 결정했으면 해요.
      notes:
        - phrase: narrowed it down to
          meaning: ~로 범위를 좁혔다
          explanation: 여러 선택지를 추려서 몇 개만 남겼을 때 써요.
    - id: s-2527-01
      speaker: Joel
      english: I'm leaning toward Adam, because I could see him fitting right in.
      korean: 저는 애덤 씨 쪽으로 기울어요. 우리 팀에 바로 녹아들 것 같거든요.
      notes:
        - phrase: leaning toward
          meaning: ~쪽으로 마음이 기우는
          explanation: 아직 확정은 아니라는 여지를 두고 선호를 밝혀요.
    - id: s-2527-02
      speaker: Emeka
      english: Is that based on his answers, or on the twenty minutes you spent discussing golf?
      korean: 답변을 보고 하는 말이에요, 아니면 20분 동안 골프 얘기를 해서예요?
    - id: s-2527-03
      speaker: Joel
      english: All right, but getting along with people does count for something in sales.
      korean: 그래요, 그래도 영업에서는 사람들과 잘 어울리는 것도 중요하잖아요.
    - id: s-2527-04
      speaker: Emeka
      english: Granted, Bina was less polished, but she spotted an error in our own brochure.
      korean: 비나 씨가 덜 세련됐던 건 맞아요. 그래도 우리 안내 책자의 오류를 찾아냈잖아요.
      notes:
        - phrase: Granted
          meaning: 물론 그건 인정하지만
          explanation: 상대의 논점 하나를 먼저 인정하고 but으로 내 주장을 이어 가요.
    - id: s-2527-05
      speaker: Harriet
      english: I noticed that, too, and we already have five people who think like Adam.
      korean: 저도 그걸 봤어요. 그리고 애덤 씨처럼 생각하는 사람은 이미 다섯이나 있죠.
    - id: s-2527-06
      speaker: Joel
      english: My only reservation is that we haven't seen her handle a difficult customer.
      korean: 딱 하나 걸리는 건 까다로운 고객을 상대하는 모습을 못 봤다는 거예요.
    - id: s-2527-07
      speaker: Harriet
      english: Then let's bring them both back and give them the same sales call.
      korean: 그럼 둘 다 다시 불러서 똑같은 영업 상담을 시켜 보죠.
    - id: s-2527-08
      speaker: Emeka
      english: I'll set it up, and let's agree on how we're scoring them beforehand.
      korean: 제가 준비할게요. 채점 기준은 미리 합의해 두죠.

- id: d-2528
  level: B2
  topic: Work
  title: Feeling like a fraud
  voices: { Nari: female, Clifford: male }
  sentences:
    - id: s-2528-00
      speaker: Nari
      english: Ever since the promotion, I keep expecting someone to realize they picked the wrong person.
      korean: 승진한 뒤로 사람을 잘못 뽑았다는 걸 누가 알아챌 것만 같아요.
    - id: s-2528-01
      speaker: Nari
      english: Everyone else seems so sure of themselves, while I feel completely out of my depth.
      korean: 다들 자신만만해 보이는데 저만 완전히 역부족인 느낌이에요.
      notes:
        - phrase: out of my depth
          meaning: 능력에 부치는
          explanation: 발이 닿지 않는 깊은 물에 들어간 것처럼 감당이 안 된다는 뜻이에요.
    - id: s-2528-02
      speaker: Clifford
      english: "I'll let you in on a secret: I've been winging it for twenty-five years."
      korean: 비밀 하나 알려 줄게요. 저는 25년째 그때그때 부딪치면서 하고 있어요.
      notes:
        - phrase: winging it
          meaning: 즉흥으로 해내는
          explanation: 충분한 준비 없이 상황을 봐 가며 한다는 구어 표현이에요.
    - id: s-2528-03
      speaker: Nari
      english: I can't decide whether that's reassuring or absolutely terrifying.
      korean: 안심해야 할지 겁을 먹어야 할지 모르겠네요.
    - id: s-2528-04
      speaker: Clifford
      english: The ones who worry me are the people who never doubt themselves.
      korean: 제가 걱정하는 건 자기를 한 번도 의심하지 않는 사람들이에요.

- id: d-2529
  level: B2
  topic: Work
  title: Should the kitchen share the tips?
  voices: { Bernice: female, Santos: male }
  sentences:
    - id: s-2529-00
      speaker: Bernice
      english: I'm toying with the idea of sharing the tips with the kitchen staff.
      korean: 팁을 주방 직원들과도 나누면 어떨까 생각해 보는 중이에요.
      notes:
        - phrase: toying with the idea
          meaning: 가볍게 생각해 보는
          explanation: 아직 진지하게 결정한 건 아니라는 뜻을 담아요.
    - id: s-2529-01
      speaker: Santos
      english: I can tell you right now that it won't go over well with the servers.
      korean: 홀 직원들이 좋아하지 않을 거라는 건 지금 바로 말씀드릴 수 있어요.
    - id: s-2529-02
      speaker: Bernice
      english: On a busy Saturday, they take home twice what the cooks do.
      korean: 바쁜 토요일이면 홀 직원이 요리사의 두 배를 가져가잖아요.
    - id: s-2529-03
      speaker: Santos
      english: True, but on a slow Tuesday we barely cover our bus fare.
      korean: 맞아요. 하지만 한가한 화요일엔 팁으로 차비도 겨우 건져요.
    - id: s-2529-04
      speaker: Santos
      english: And we're the ones who take the heat when a steak is overcooked.
      korean: 스테이크가 너무 익었을 때 욕먹는 것도 저희고요.
      notes:
        - phrase: take the heat
          meaning: 비난을 받아 내다
          explanation: 여기서 heat는 열이 아니라 비난이나 압박이에요.
    - id: s-2529-05
      speaker: Bernice
      english: I've lost three cooks since spring, so doing nothing isn't really an option.
      korean: 봄 이후로 요리사가 셋이나 나갔어요. 그냥 두고 볼 수는 없어요.
    - id: s-2529-06
      speaker: Santos
      english: Then start small, and let the staff have a say in how it's divided.
      korean: 그럼 작게 시작하시고, 어떻게 나눌지 직원들도 의견을 내게 해 주세요.
      notes:
        - phrase: have a say
          meaning: 발언권을 갖다
          explanation: 여기서 say는 명사로, 결정에 참여할 권리를 뜻해요.
    - id: s-2529-07
      speaker: Bernice
      english: That's reasonable. I'll close early on Monday so everyone can be there.
      korean: 일리 있네요. 다 모일 수 있게 월요일에 일찍 닫을게요.

- id: d-2530
  level: B2
  topic: Work
  title: A favor for a nephew
  voices: { Roland: male, Kimberly: female }
  sentences:
    - id: s-2530-00
      speaker: Roland
      english: My nephew applied for your opening, and I wondered if you could put in a good word.
      korean: 제 조카가 그 팀 채용에 지원했는데, 말 좀 잘해 주실 수 있을까 해서요.
      notes:
        - phrase: put in a good word
          meaning: 좋게 말해 주다
          explanation: 결정권자에게 누군가를 추천해 준다는 뜻이에요. 대상은 for 뒤에 붙여요.
    - id: s-2530-01
      speaker: Kimberly
      english: I've never met him, so it wouldn't be fair to the other applicants.
      korean: 만나 본 적도 없는데 그러면 다른 지원자들한테 공정하지 않죠.
    - id: s-2530-02
      speaker: Roland
      english: I thought you'd say that, but I promised my sister I would ask.
      korean: 그렇게 말씀하실 줄 알았어요. 누나한테 물어는 보겠다고 약속해서요.
    - id: s-2530-03
      speaker: Kimberly
      english: Then you've kept your promise, and it's best if you don't tell me his name.
      korean: 그럼 약속은 지키셨네요. 조카 이름은 말씀 안 하시는 게 좋겠어요.

- id: d-2531
  level: B2
  topic: Work
  title: Taking over the family business
  voices: { Dad: male, Tessa: female }
  sentences:
    - id: s-2531-00
      speaker: Dad
      english: You've only been running the shop for a month, and you've already changed suppliers?
      korean: 가게 맡은 지 겨우 한 달인데 벌써 거래처를 바꿨어?
    - id: s-2531-01
      speaker: Tessa
      english: Dad, Frank had been overcharging us for years, and you know it.
      korean: 아빠, 프랭크 아저씨가 몇 년째 비싸게 받은 거 아빠도 아시잖아요.
    - id: s-2531-02
      speaker: Dad
      english: Frank gave us credit when the bank wouldn't give us the time of day.
      korean: 은행이 우릴 거들떠보지도 않을 때 프랭크는 외상을 줬어.
      notes:
        - phrase: the time of day
          meaning: 최소한의 관심
          explanation: not give와 함께 써요. 몇 시인지조차 안 알려 줄 만큼 무시한다는 뜻이에요.
    - id: s-2531-03
      speaker: Tessa
      english: I didn't know that, and I would have handled it differently if I had.
      korean: 그건 몰랐어요. 알았으면 다르게 처리했을 거예요.
    - id: s-2531-04
      speaker: Tessa
      english: But I can't run this place if you second-guess every decision in front of the staff.
      korean: 그래도 직원들 앞에서 제 결정마다 토를 다시면 가게를 꾸릴 수가 없어요.
      notes:
        - phrase: second-guess
          meaning: 뒤늦게 이러쿵저러쿵하다
          explanation: 이미 내린 결정을 두고 나중에 의심하거나 비판하는 것을 말해요.
    - id: s-2531-05
      speaker: Dad
      english: I suppose letting go is turning out to be harder than I expected.
      korean: 손을 떼는 게 생각보다 어렵구나.
    - id: s-2531-06
      speaker: Tessa
      english: How about we have breakfast on Mondays, and you can tell me everything I'm doing wrong?
      korean: 월요일마다 같이 아침 먹으면서 제가 뭘 잘못하는지 다 말씀해 주시는 건 어때요?
    - id: s-2531-07
      speaker: Dad
      english: And I bite my tongue for the rest of the week? It had better be a long breakfast.
      korean: 나머지 날은 꾹 참고? 아침을 아주 오래 먹어야겠구나.
      notes:
        - phrase: bite my tongue
          meaning: 하고 싶은 말을 참다
          explanation: 혀를 깨물어서라도 말을 삼킨다는 표현이에요.
    - id: s-2531-08
      speaker: Tessa
      english: We'll invite Frank to the first one and see if he'll come down on his prices.
      korean: 첫날에는 프랭크 아저씨도 불러서 값을 내려 주실지 여쭤봐요.

- id: d-2532
  level: B2
  topic: Work
  title: A four-day week on trial
  voices: { Gideon: male, Paloma: female }
  sentences:
    - id: s-2532-00
      speaker: Gideon
      english: I was skeptical about the four-day week, but the numbers speak for themselves.
      korean: 주 4일제에 회의적이었는데, 수치를 보니 더 할 말이 없네요.
      notes:
        - phrase: speak for themselves
          meaning: 설명이 필요 없을 만큼 분명하다
          explanation: 결과나 증거가 워낙 확실할 때 써요.
    - id: s-2532-01
      speaker: Paloma
      english: Output is steady, I'll give you that, but it's come at a price.
      korean: 성과가 그대로인 건 인정해요. 하지만 대가가 있었어요.
      notes:
        - phrase: I'll give you that
          meaning: 그 점은 인정할게요
          explanation: 전체에는 동의하지 않으면서 한 가지만 수긍할 때 써요.
    - id: s-2532-02
      speaker: Paloma
      english: People are cramming five days of work into four and eating at their desks.
      korean: 다들 닷새 일을 나흘에 욱여넣느라 밥도 자리에서 먹어요.
    - id: s-2532-03
      speaker: Gideon
      english: And yet ninety percent of them say they'd never want to go back.
      korean: 그런데도 90퍼센트가 절대 예전으로 돌아가기 싫다잖아요.
    - id: s-2532-04
      speaker: Paloma
      english: The other ten percent are in customer support, covering Fridays for everyone else.
      korean: 나머지 10퍼센트가 금요일마다 남들 몫까지 맡는 고객 지원팀이에요.
    - id: s-2532-05
      speaker: Gideon
      english: I have to admit, I hadn't broken the results down by department.
      korean: 솔직히 결과를 부서별로 나눠 보지는 않았어요.
    - id: s-2532-06
      speaker: Paloma
      english: I'm not saying we should scrap it, just that there are some problems to iron out.
      korean: 없애자는 게 아니라 손봐야 할 문제가 좀 있다는 거예요.
      notes:
        - phrase: iron out
          meaning: (자잘한 문제를) 해결하다
          explanation: 다리미로 주름을 펴듯 남은 문제를 하나씩 없앤다는 뜻이에요.
    - id: s-2532-07
      speaker: Gideon
      english: Then let's sit down with the support team before we make it permanent.
      korean: 그럼 정식으로 도입하기 전에 고객 지원팀과 먼저 얘기해 보죠.
